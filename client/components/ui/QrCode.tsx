import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themes } from './theme/tokens';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

const QrCodeSvg = lazy(() => import('react-native-qrcode-svg'));

// Scanners need dark modules on a light background, in either theme.
const { colors } = themes.light;

export function QrCode({ value, label, size = 192 }: QrCodeProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <Suspense fallback={<View style={{ width: size, height: size }} />}>
        <QrCodeSvg value={value} size={size} color={colors.text} backgroundColor={colors.card} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
