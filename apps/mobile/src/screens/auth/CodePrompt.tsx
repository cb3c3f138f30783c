import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

/** A card at the bottom of the screen that leads to a form for an invite or reset code. */
export function CodePrompt(rowProps: { title: string; subtitle: string; onPress: () => void }): ReactNode {
  return (
    <View style={styles.container}>
      <CardList>
        <ListRow {...rowProps} leading={<IconTile icon={Ticket} color="amber" />} />
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: 'auto' } });
