import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Black on white with a clear margin in dark mode too, which is what cameras read. */
export function QrCode({ label, value, size = 168 }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-card border border-line bg-white p-5"
    >
      <QRCode value={value} size={size} />
    </View>
  );
}
