import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  evaluateCalculator,
  getInitialEntries,
} from '../../../domain/calculators/evaluateCalculator';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWorkspace } from '../../../hooks/useSession';
import { loadEntries, saveEntries } from '../services/savedEntries';

/** A form that starts from the last entries and saves each change, with its live `evaluation`. */
export function useCalculatorForm(calculator, units) {
  const workspace = useWorkspace();
  const { formatNumber } = useFormatters();
  const save = useCommand(saveEntries);
  const form = useForm({ defaultValues: () => loadEntries(workspace, calculator, units) });
  const entries = useWatch({ control: form.control });
  const isLoaded = !form.formState.isLoading;

  useEffect(() => {
    if (isLoaded) save(calculator, units, entries);
  }, [isLoaded, save, calculator, units, entries]);

  return {
    form,
    evaluation: isLoaded && evaluateCalculator(calculator, entries, { units, formatNumber }),
    resetEntries: () => form.reset(getInitialEntries(calculator, units)),
  };
}
