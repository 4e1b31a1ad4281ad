import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";

interface BottomSheetModalProps {
  ref?: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
  onDismiss?: () => void;
}

/** The real sheet needs a native layout, and the library's mock shows its content even when closed. */
export function BottomSheetModal({ ref, children, onDismiss }: BottomSheetModalProps) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss() {
      setIsOpen(false);
      if (isOpen) onDismiss?.();
    },
  }));
  return isOpen ? children : null;
}
