import {createContext, useContext, useEffect, useState} from 'react';
import {createKioskRuntime} from '@kiosk/createKioskRuntime';
import {createVisitActions} from '@store/createVisitActions';
import {statusChanged, unregisterDevice} from '@store/kioskSlice';
import {useServices} from './ServicesProvider';

const KioskContext = createContext(null);

/**
 * @returns {{
 *   runtime: Awaited<ReturnType<typeof createKioskRuntime>>,
 *   actions: ReturnType<typeof createVisitActions>,
 * }}
 */
export function useKiosk() {
  return useContext(KioskContext);
}

/** Runs the kiosk's runtime, also while an administrator has unlocked the tablet. */
export function KioskProvider({registration, children}) {
  const {adapters, apiUrl, sendRequest, store} = useServices();
  const [kiosk, setKiosk] = useState(null);
  const [startupError, setStartupError] = useState(null);

  useEffect(() => {
    let isMounted = true;
    let runtime = null;

    async function startKiosk() {
      runtime = await createKioskRuntime({
        registration,
        adapters,
        apiUrl,
        sendRequest,
        onStatusChange(status) {
          if (isMounted) {
            store.dispatch(statusChanged(status));
          }
        },
        onRetired() {
          runtime.stopRuntime();
          store.dispatch(unregisterDevice());
        },
      });
      if (isMounted) {
        runtime.startRuntime();
        setKiosk({runtime, actions: createVisitActions(runtime, store)});
      }
    }

    startKiosk().catch(setStartupError);
    return () => {
      isMounted = false;
      runtime?.stopRuntime();
    };
  }, [registration, adapters, apiUrl, sendRequest, store]);

  if (startupError) {
    throw startupError;
  }
  return kiosk && <KioskContext value={kiosk}>{children}</KioskContext>;
}
