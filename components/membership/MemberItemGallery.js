import { StyleSheet, View } from 'react-native';
import { SHOP_ITEMS } from '../../constants/shopItems';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { SectionHeading } from '../common/SectionHeading';
import { ItemArt } from '../shop/ItemArt';

const MEMBER_ITEMS = SHOP_ITEMS.filter(item => item.memberOnly);

export const MemberItemGallery = () => (
  <>
    <SectionHeading title="In the members’ collection" />
    <View style={styles.gallery}>
      {MEMBER_ITEMS.map(({ id, type, name }) => (
        <View key={id} style={styles.cell}>
          <ItemArt itemId={id} type={type} />
          <AppText variant="caption" color="textSecondary" align="center">
            {name}
          </AppText>
        </View>
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: 108, gap: spacing.xs },
});
