import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Toast} from '@components/feedback/Toast';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

/** @returns {(message: string, tone?: 'success' | 'danger' | 'info') => void} */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (message, tone = 'success') => setToast({message, tone}),
    [],
  );

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
