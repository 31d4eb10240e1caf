import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

interface ScrimProps {
  label: string;
  centred: boolean;
  /** Another sheet or a question is over this one. */
  covered?: boolean;
  /** Called for a press outside, Escape and Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

export function Scrim({ label, centred, covered, onDismiss, children }: ScrimProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onDismiss}
    >
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.layer, centred ? styles.centre : styles.bottom]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  bottom: { justifyContent: 'flex-end' },
}));
