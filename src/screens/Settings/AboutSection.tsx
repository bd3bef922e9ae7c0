import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useServices } from '../../platform/ServicesProvider';
import { ContactRow } from './ContactRow';

export function AboutSection(): ReactElement {
  const { navigate } = useNavigation();
  const { config } = useServices();
  return (
    <ListGroup title="About">
      <ContactRow />
      <ListRow
        icon="file-document-outline"
        title="Terms of use"
        onPress={() => navigate('Legal', { document: 'terms' })}
      />
      <ListRow
        icon="shield-lock-outline"
        title="Privacy policy"
        onPress={() => navigate('Legal', { document: 'privacy' })}
      />
      <ListRow icon="license" title="Licenses" onPress={() => navigate('Licenses')} />
      <ListRow icon="information-outline" title="Version" value={config.appVersion} />
    </ListGroup>
  );
}
