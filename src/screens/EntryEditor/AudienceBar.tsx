import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { CardHeader } from '../../components/Card';
import { RadioRow } from '../../components/forms/RadioRow';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { IconLabel } from '../../components/IconLabel';
import { Sheet } from '../../components/overlays/Sheet';
import { useCurrentUser } from '../../hooks/useSession';
import {
  useListCommunitiesQuery,
  type Community,
  type Visibility,
} from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';
import { isMember } from '../../utils/membership';
import {
  describeAudience,
  VISIBILITY_ICONS,
  VISIBILITY_LABELS,
  type Audience,
} from '../../utils/visibility';
import type { EntryForm } from './useEntryForm';

const MAX_PAGE_SIZE = 100;
const VISIBILITIES: Visibility[] = ['private', 'followers', 'public', 'community'];

function formatAudienceSentence(audience: Audience, isAccountPrivate: boolean): string {
  const subject = describeAudience(audience, isAccountPrivate);
  const sentence = `${subject[0].toUpperCase()}${subject.slice(1)} can see this entry`;
  return audience.visibility === 'public' && isAccountPrivate
    ? `${sentence}, and anyone if your account goes public`
    : sentence;
}

interface AudienceBarProps extends Pick<EntryForm, 'updateContent'> {
  audience: Audience;
}

export function AudienceBar({ audience, updateContent }: AudienceBarProps): ReactElement {
  const styles = useStyles();
  const { isPrivate } = useCurrentUser();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { currentData } = useListCommunitiesQuery({ limit: MAX_PAGE_SIZE });
  const communities = currentData?.results.filter(isMember) ?? [];
  const hasCommunityOption = communities.length > 0 || audience.visibility === 'community';
  const options = VISIBILITIES.filter(value => value !== 'community' || hasCommunityOption).map(
    value => ({ value, label: VISIBILITY_LABELS[value] }),
  );

  function setAudience(visibility: Visibility, community?: Community): void {
    setIsPickerOpen(false);
    updateContent(() => ({
      visibility,
      communityId: community?.id,
      communityName: community?.name,
    }));
  }

  function handleVisibilityChange(visibility: Visibility): void {
    if (visibility === 'community') {
      setIsPickerOpen(communities.length > 0);
    } else {
      setAudience(visibility);
    }
  }

  return (
    <BottomBar>
      <SegmentedControl
        label="Who can see this"
        options={options}
        value={audience.visibility}
        onChange={handleVisibilityChange}
      />
      <View aria-live="polite" style={styles.sentence}>
        <IconLabel
          icon={VISIBILITY_ICONS[audience.visibility]}
          label={formatAudienceSentence(audience, isPrivate)}
        />
      </View>
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <CardHeader icon={VISIBILITY_ICONS.community} title="Share with a community" />
        <View role="radiogroup" aria-label="Your communities">
          {communities.map(community => (
            <RadioRow
              key={community.id}
              title={community.name}
              subtitle={formatCount(community.memberCount, 'member')}
              isSelected={community.id === audience.communityId}
              onPress={() => setAudience('community', community)}
            />
          ))}
        </View>
      </Sheet>
    </BottomBar>
  );
}

const useStyles = createStyles(() => ({
  sentence: { flexDirection: 'row', justifyContent: 'center' },
}));
