import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardHeader } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { Sheet } from '../overlays/Sheet';
import { RadioRow } from './RadioRow';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list row that shows the current option and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function handleSelect(option: ChoiceOption<Value>): void {
    setIsOpen(false);
    if (option !== selectedOption) {
      onChange(option.value);
    }
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CardHeader icon={icon} title={title} />
        <View role="radiogroup" aria-label={title}>
          {options.map(option => (
            <RadioRow
              key={option.label}
              title={option.label}
              subtitle={option.description}
              isSelected={option === selectedOption}
              onPress={() => handleSelect(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
