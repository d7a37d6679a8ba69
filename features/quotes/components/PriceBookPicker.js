import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import DiscardGuard from '../../../components/forms/DiscardGuard';
import { controlStyles } from '../../../components/forms/Field';
import TextField from '../../../components/forms/TextField';
import Icon from '../../../components/Icon';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';
import { quantity } from '../../../domain/fields';
import { parseNumberInput } from '../../../domain/numberInput';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { formatCount } from '../../../utils/text';
import ItemRow from '../../priceBook/components/ItemRow';
import ItemSearchList from '../../priceBook/components/ItemSearchList';
import { addPriceBookItems } from '../services/lineCommands';

/** Adds several price book items, each with a quantity, to the draft at `target`. */
export default function PriceBookPicker({ target, currency }) {
  const navigation = useNavigation();
  const { languageTag, formatNumber } = useFormatters();
  const quantityWidth = 32 + 44 * useFontScale();
  const items = useRecords('priceBookItems');
  const [addItems, isBusy] = useBusyCommand(addPriceBookItems);
  const isAdded = useRef(false);
  // The typed quantity of each picked item by id, in picking order.
  const [quantityTexts, setQuantityTexts] = useState({});

  const parseQuantity = (id) =>
    quantity.safeParse(parseNumberInput(quantityTexts[id], languageTag));
  const setQuantityText = (id, text) => setQuantityTexts((texts) => ({ ...texts, [id]: text }));
  const unpickItem = (id) => setQuantityTexts(({ [id]: removedText, ...texts }) => texts);
  // Unpicking a row also blurs its field, which must not pick it again.
  const reformatQuantity = (id, qty) =>
    setQuantityTexts((texts) => (id in texts ? { ...texts, [id]: formatNumber(qty) } : texts));
  const selections = Object.keys(quantityTexts)
    .map((id) => ({ item: items.find((item) => item.id === id), qty: parseQuantity(id).data }))
    .filter(({ item }) => item);
  const invalidItem = selections.find(({ qty }) => qty === undefined)?.item;

  async function handleAdd() {
    isAdded.current = (await addItems(target, selections)).isSuccess;
    if (isAdded.current) navigation.goBack();
  }

  function renderQuantityField({ id, description }) {
    const { success, data: qty } = parseQuantity(id);
    return (
      <TextField
        aria-label={`Quantity of ${description}`}
        value={quantityTexts[id]}
        keyboardType="decimal-pad"
        selectTextOnFocus
        style={[styles.quantity, { width: quantityWidth }]}
        boxStyle={!success && controlStyles.invalid}
        onChangeText={(text) => setQuantityText(id, text)}
        onBlur={() => success && reformatQuantity(id, qty)}
      />
    );
  }

  function renderRow(item) {
    const isPicked = item.id in quantityTexts;
    return (
      <ItemRow
        role="checkbox"
        aria-checked={isPicked}
        item={item}
        currency={currency}
        isSelected={isPicked}
        leading={
          <Icon
            name={isPicked ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isPicked ? 'accent' : 'icon'}
          />
        }
        trailingControl={isPicked && renderQuantityField(item)}
        onPress={() => (isPicked ? unpickItem(item.id) : setQuantityText(item.id, '1'))}
      />
    );
  }

  const openPriceBook = () => navigation.navigate('PriceBook');
  const header = (
    <ScreenHeader title="Add from price book">
      <TextButton label="Edit" aria-label="Edit price book" onPress={openPriceBook} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ItemSearchList
        renderRow={renderRow}
        emptyAction={{ label: 'Set up your price book', onPress: openPriceBook }}
      />
      {items.length > 0 && (
        <Footer>
          {invalidItem && (
            <Text variant="caption" color="danger" role="alert">
              {invalidItem.description}: {parseQuantity(invalidItem.id).error.issues[0].message}
            </Text>
          )}
          <Button
            label={
              selections.length > 0 ? `Add ${formatCount(selections.length, 'line')}` : 'Add lines'
            }
            variant="success"
            disabled={selections.length === 0 || Boolean(invalidItem)}
            isBusy={isBusy}
            onPress={handleAdd}
          />
        </Footer>
      )}
      <DiscardGuard isDirty={selections.length > 0} getIsSaving={() => isAdded.current} />
    </Screen>
  );
}

const styles = StyleSheet.create({ quantity: { margin: SPACING.xs } });
