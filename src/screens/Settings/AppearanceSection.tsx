import type { ReactElement } from 'react';

import { ChoiceRow, type ChoiceOption } from '../../components/forms/ChoiceRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectThemePreference, themePreferenceChanged } from '../../store/settingsSlice';
import type { ThemePreference } from '../../theme/ThemeProvider';

const THEME_OPTIONS: ChoiceOption<ThemePreference>[] = [
  { value: 'system', label: 'System', description: 'Matches your phone.' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  return (
    <ListGroup title="Appearance">
      <ChoiceRow
        icon="theme-light-dark"
        title="Theme"
        options={THEME_OPTIONS}
        value={preference}
        onChange={value => dispatch(themePreferenceChanged(value))}
      />
    </ListGroup>
  );
}
