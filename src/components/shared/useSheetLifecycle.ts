import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { MOTION } from '../../theme/tokens';
import { SheetRegistryContext } from './sheetContext';

const CLOSE_ANIMATION = {
  duration: MOTION.sheetCloseMs,
  easing: Easing.out(Easing.quad),
};

interface SheetLifecycleOptions {
  isOpen: boolean;
  onClose: () => void;
  onAfterClose?: () => void;
}

interface SheetLifecycle {
  hasOpened: boolean;
  ref: RefObject<BottomSheetModal | null>;
  onChange(index: number): void;
  onDismiss(): void;
}

/** Drives the imperative BottomSheetModal from `isOpen`. */
export function useSheetLifecycle(
  options: SheetLifecycleOptions,
): SheetLifecycle {
  const { isOpen } = options;
  const modalRef = useRef<BottomSheetModal>(null);
  const [phase, setPhase] = useState<'opening' | 'open' | 'dismissed'>(
    'opening',
  );

  // An animation keeps the callbacks that it started with. Null after unmounting.
  const optionsRef = useRef<SheetLifecycleOptions | null>(null);
  useLayoutEffect(() => {
    optionsRef.current = options;
    return () => {
      optionsRef.current = null;
    };
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    }
  }, [isOpen]);

  // The library can lose a dismissal while the sheet is opening, or in a layout
  // effect, during which its inner ref is null if the portal renders in the same commit.
  useEffect(() => {
    if (!isOpen && phase === 'open') {
      modalRef.current?.dismiss(CLOSE_ANIMATION);
    }
  }, [isOpen, phase]);

  const registerOpenSheet = useContext(SheetRegistryContext);
  useEffect(
    () => (isOpen ? registerOpenSheet?.() : undefined),
    [isOpen, registerOpenSheet],
  );

  // Subscribing once keeps the topmost sheet first among the listeners.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        optionsRef.current?.onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen]);

  const handleChange = useCallback((index: number) => {
    if (index >= 0) {
      setPhase('open');
    }
  }, []);

  const handleDismiss = useCallback(() => {
    setPhase('dismissed');
    if (optionsRef.current?.isOpen) {
      optionsRef.current.onClose();
    }
    optionsRef.current?.onAfterClose?.();
  }, []);

  return {
    hasOpened: phase !== 'opening',
    ref: modalRef,
    onChange: handleChange,
    onDismiss: handleDismiss,
  };
}
