import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useRecords } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import ItemRow from './ItemRow';
import ItemSearchList from './ItemSearchList';
import ItemSheet from './ItemSheet';

export default function PriceBook({ currency }) {
  const sheet = useRecordSheet(useRecords('priceBookItems'));
  const header = (
    <ScreenHeader title="Price book">
      <IconButton
        icon="add"
        label="Add item"
        size={26}
        color="accent"
        onPress={sheet.openNewRecord}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ItemSearchList
        emptyAction={{ label: 'Add your first item', icon: 'add', onPress: sheet.openNewRecord }}
        renderRow={(item) => (
          <ItemRow
            item={item}
            currency={currency}
            hasChevron
            onPress={() => sheet.openRecord(item)}
          />
        )}
      />
      {sheet.isOpen && <ItemSheet item={sheet.record} currency={currency} onClose={sheet.close} />}
    </Screen>
  );
}
