/**
 * What the entry point passes to <App>. index.js builds these from native
 * libraries; the browser preview and the tests pass fakes.
 *
 * @typedef {object} Adapters
 * @property {typeof fetch} fetch
 * @property {typeof import('socket.io-client').io} createSocket
 * @property {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 * @property {Keychain} keychain
 * @property {{subscribe: (listener: (isConnected: boolean) => void) => () => void}} netInfo
 *   Calls the listener when connectivity changes.
 * @property {{getLanguage: () => string, getTimeZone: () => string}} locale
 * @property {{getLabel: () => Promise<string>, getAppVersion: () => string}} deviceInfo
 * @property {Camera} camera
 * @property {(photoUri: string) => Promise<string>} compressPhoto
 *   Resolves to a base64 JPEG of at most 640 pixels a side.
 * @property {(file: {filename: string, mimeType: string, base64: string}) => Promise<void>} shareFile
 * @property {() => Promise<PickedDocument | null>} pickSpreadsheet Resolves to null if cancelled.
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker An inline picker.
 * @property {import('react').ComponentType} KeepAwake Keeps the screen on while mounted.
 * @property {import('react').ComponentType} GestureRoot
 */

/**
 * @typedef {object} Keychain
 * @property {(name: string) => Promise<string | null>} getSecret
 * @property {(name: string, value: string) => Promise<void>} setSecret
 * @property {(name: string) => Promise<void>} removeSecret
 */

/**
 * @typedef {object} Camera
 * @property {() => {status: CameraStatus, requestPermission: () => Promise<boolean>}} useCameraAccess
 * @property {import('react').ComponentType<{style, onScan: (text: string) => void, onError: () => void}>} QrScanner
 * @property {import('react').ComponentType<{style, ref, onReady: () => void, onError: () => void}>} PhotoCamera
 *   Its ref has takePhoto(), which resolves to a photo URI.
 *
 * @typedef {'granted' | 'undetermined' | 'denied' | 'unavailable'} CameraStatus
 */

/**
 * @typedef {object} PickedDocument
 * @property {string} name
 * @property {number | null} size In bytes.
 * @property {any} formValue The value for FormData.append.
 */

/**
 * Values are wall-clock text, so the device's time zone cannot shift them.
 *
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value YYYY-MM-DD or HH:mm.
 * @property {(value: string) => void} onChange
 * @property {string} label
 * @property {'en' | 'es'} language
 * @property {boolean} isDark
 */

export {};
