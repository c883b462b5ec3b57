import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../visual/Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetHeaderProps } from './SheetHeader';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> extends SheetHeaderProps {
  isOpen: boolean;
  options: readonly SheetOption<Value>[];
  /** With a value the options are radio buttons; without one they are a menu of buttons. */
  selectedValue?: Value;
  /**
   * A radio button reports at once. A menu reports after the sheet has closed,
   * so that it can open a system picker or another sheet.
   */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = selectedValue === undefined;
  const pendingActionRef = useRef<(() => void) | null>(null);

  const selectOption = (value: Value): void => {
    if (isMenu) {
      pendingActionRef.current = () => onSelect(value);
    } else {
      onSelect(value);
    }
    sheetProps.onClose();
  };
  const runPendingAction = (): void => {
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  };

  return (
    <Sheet {...sheetProps} onAfterClose={runPendingAction}>
      <View role={isMenu ? undefined : 'radiogroup'}>
        {options.map(option => (
          <ListRow
            key={option.value}
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : option.value === selectedValue}
            title={option.label}
            description={option.description}
            icon={option.icon}
            accent={option.isDestructive ? 'error' : sheetProps.accent}
            isDisabled={option.isDisabled}
            trailing={
              option.value === selectedValue ? (
                <Icon icon={Check} tone={sheetProps.accent ?? 'primary'} />
              ) : null
            }
            onPress={() => selectOption(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
