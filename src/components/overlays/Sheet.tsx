import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { useOpenSheetRegistration } from './SheetProvider';

interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a press on the backdrop and Android Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls. `children` are mounted only while open. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  // One modal per opening: a BottomSheetModal that is dismissed while closed never presents again.
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  // The content renders in a portal outside the screen, so it gets the screen's navigation here.
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  useAndroidBack(onClose);
  useOpenSheetRegistration();

  function handleDismiss(): void {
    // The closing animation outlives this component; its end must not close a reopened sheet.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes this sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
