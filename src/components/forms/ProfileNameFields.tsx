import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useGetHandleAvailabilityQuery } from '../../services/api/generated';
import { limits } from '../../services/api/limits.generated';
import { getHandleError, normalizeHandle } from '../../utils/handles';
import { Icon } from '../Icon';
import { FormTextField } from './FormTextField';

export interface ProfileNameValues {
  displayName: string;
  handle: string;
}

/** Returns undefined while the answer is unknown, and for an invalid or unchanged handle. */
function useIsHandleAvailable(handle: string, currentHandle?: string): boolean | undefined {
  const isSettled = useDebouncedValue(handle) === handle;
  const shouldCheck = isSettled && handle !== currentHandle && !getHandleError(handle);
  const { currentData } = useGetHandleAvailabilityQuery(shouldCheck ? { handle } : skipToken);
  return shouldCheck ? currentData?.isAvailable : undefined;
}

/** The name and handle fields of the enclosing FormProvider, with live handle availability. */
export function ProfileNameFields({ currentHandle }: { currentHandle?: string }): ReactElement {
  const { control, setFocus } = useFormContext<ProfileNameValues>();
  const handle = normalizeHandle(useWatch({ control, name: 'handle' }));
  const isAvailable = useIsHandleAvailable(handle, currentHandle);
  const takenError = isAvailable === false ? `@${handle} is taken. Try another.` : undefined;

  function validateHandle(text: string): string | undefined {
    // Validation runs before the re-render, when `takenError` may describe the previous text.
    return getHandleError(text) ?? (normalizeHandle(text) === handle ? takenError : undefined);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        placeholder="What friends call you"
        requiredMessage="Enter your name."
        maxLength={limits.displayName.maxLength}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        placeholder="your_handle"
        validate={validateHandle}
        error={takenError}
        hint={isAvailable ? `@${handle} is available.` : 'Friends can find you by your handle.'}
        leading={<Icon name="at" size={20} color="textSubtle" />}
        trailing={isAvailable && <Icon name="check-circle" size={20} color="success" />}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
