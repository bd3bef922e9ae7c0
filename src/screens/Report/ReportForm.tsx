import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormBottomBar } from '../../components/forms/FormBottomBar';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { FormTextField } from '../../components/forms/FormTextField';
import { RadioRow } from '../../components/forms/RadioRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { Banner } from '../../components/states/Banner';
import { RequestBanner } from '../../components/states/RequestBanner';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../platform/ServicesProvider';
import {
  useCreateReportMutation,
  type ReportReason,
  type ReportTargetType,
} from '../../services/api/generated';
import { limits } from '../../services/api/limits.generated';
import { createStyles } from '../../theme/createStyles';
import { createUuid } from '../../utils/createUuid';
import { REPORT_REASONS } from './reportReasons';

interface ReportFormProps {
  targetType: ReportTargetType;
  targetId: string;
  onSent: () => void;
}

export function ReportForm({ targetType, targetId, onSent }: ReportFormProps): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { random } = useServices();
  // One id for every attempt, so that a retry after a lost response files no second report.
  const [clientId] = useState(() => createUuid(random));
  const [createReport, { error, isLoading }] = useCreateReportMutation();
  const { control, formState, handleSubmit } = useForm<{ reason: ReportReason; details: string }>({
    defaultValues: { details: '' },
  });
  const {
    field: { value: selectedReason, onChange: selectReason },
  } = useController({ control, name: 'reason' });
  useDiscardGuard(formState.dirtyFields.details === true);

  const submitForm = handleSubmit(async ({ reason, details }) => {
    const result = await createReport({
      createReportRequest: { clientId, targetType, targetId, reason, details: details.trim() },
    });
    if (!result.error) {
      onSent();
    }
  });

  return (
    <>
      <RequestBanner error={error} offlineMessage="Offline. Reconnect to send your report." />
      <FormScrollView>
        <View role="radiogroup" aria-label="Reason">
          <ListGroup title="What's wrong?">
            {REPORT_REASONS.map(({ reason, icon, title }) => (
              <RadioRow
                key={reason}
                icon={icon}
                title={title}
                isSelected={reason === selectedReason}
                onPress={() => selectReason(reason)}
              />
            ))}
          </ListGroup>
        </View>
        {(selectedReason === 'self_harm' || selectedReason === 'violence') && (
          <Banner
            variant="inset"
            icon="phone-outline"
            message="If someone is in danger right now, call your local emergency number."
            action={{ label: 'Get help', onPress: () => navigate('Support') }}
          />
        )}
        <FormTextField
          control={control}
          name="details"
          label="Details (optional)"
          placeholder="Anything that helps us understand"
          hint="Moderators see only what you report. We never tell anyone who reported them."
          maxLength={limits.reportDetails.maxLength}
          multiline
          style={styles.details}
        />
      </FormScrollView>
      <FormBottomBar>
        <Button
          label="Send report"
          disabled={!selectedReason}
          isPending={isLoading}
          onPress={submitForm}
        />
      </FormBottomBar>
    </>
  );
}

const useStyles = createStyles(() => ({ details: { minHeight: 88 } }));
