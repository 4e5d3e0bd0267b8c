// metro.config.js gives this to libraries on the web, where there is no back key to listen for.
// react-native-web's own logs an error each time that react-native-modal mounts.
export default { addEventListener: () => ({ remove() {} }) };
