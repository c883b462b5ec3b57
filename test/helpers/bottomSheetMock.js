const { useImperativeHandle, useState } = require('react');

/**
 * The library reports a dismissal only after a layout and an animation, which Jest
 * does not run, and its own mock never hides a modal. This one opens and closes at once.
 */
function BottomSheetModal({ ref, children, onChange, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      onChange(0);
    },
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  useBottomSheetScrollableCreator: () => undefined,
};
