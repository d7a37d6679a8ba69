import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import ScrollContent from '../../../components/ScrollContent';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';
import { useIsOwner } from '../../../hooks/useRecords';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import AddToProjectSheet from './AddToProjectSheet';
import CalculatorField from './CalculatorField';
import ResultPanel from './ResultPanel';

/** Renders any calculator declaration. The result stays put while the fields scroll. */
export default function CalculatorForm({ calculator, units }) {
  const isOwner = useIsOwner();
  const { form, evaluation, resetEntries } = useCalculatorForm(calculator, units);
  const [addedMaterial, setAddedMaterial] = useState(null);
  if (!evaluation) return null;

  const { inputs, errors, prompt, result } = evaluation;
  const findNextName = (index) => inputs.slice(index + 1).find((input) => !input.options)?.name;
  return (
    <>
      <ResultPanel result={result} prompt={prompt} />
      <ScrollContent keyboardDismissMode="on-drag" contentStyle={styles.content}>
        <Row wraps gap="md" align="flex-start">
          {inputs.map((input, index) => (
            <CalculatorField
              key={input.name}
              form={form}
              input={input}
              units={units}
              error={errors[input.name]}
              nextName={findNextName(index)}
            />
          ))}
        </Row>
        <Text variant="caption">{calculator.note}</Text>
        {isOwner && result?.material && (
          <Button
            label="Add to a project"
            icon="add"
            variant="secondary"
            onPress={() => setAddedMaterial(result.material)}
          />
        )}
        <TextButton label="Start again" icon="refresh-outline" onPress={resetEntries} />
      </ScrollContent>
      {addedMaterial && (
        <AddToProjectSheet material={addedMaterial} onClose={() => setAddedMaterial(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.md } });
