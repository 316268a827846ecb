import {createContext, useCallback, useContext, useState} from 'react';
import {ConfirmSheet} from '@components/sheets/ConfirmSheet';

const ConfirmContext = createContext(null);

/**
 * Returns a function that shows a ConfirmSheet with the given props and
 * resolves to the user's answer. iOS presents one modal at a time, so call it
 * from a screen and not from inside another sheet.
 *
 * @returns {(props: object) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    props => new Promise(resolve => setRequest({props, resolve})),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmSheet {...request.props} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
