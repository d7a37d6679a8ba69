import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import CardList from '../CardList';

/** A CardList that scrolls inside a tall Sheet. */
export default function SheetList(props) {
  const insets = useSafeAreaInsets();
  const scrollComponent = useBottomSheetScrollableCreator();
  return (
    <CardList
      renderScrollComponent={scrollComponent}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      {...props}
    />
  );
}
