import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, space, themes } from './theme/tokens';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

// Scanners want dark on light, in either theme.
const { colors } = themes.light;

export function QrCode({ value, label, size = 192 }: QrCodeProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QRCode value={value} size={size} color={colors.text} backgroundColor={colors.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
