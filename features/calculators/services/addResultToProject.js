import { z } from 'zod';
import { createFormSchema } from '../../../domain/createFormSchema';
import * as field from '../../../domain/fields';
import { selectRecord } from '../../../domain/records/selectors';
import { isProjectActive } from '../../../domain/stages';
import { UserError } from '../../../utils/UserError';
import { addMaterial } from '../../materials/services/materialCommands';
import { addLineToDraftQuote } from '../../quotes/services/addLineToDraftQuote';

const materialSchema = createFormSchema('quoteLines', ['description', 'qty', 'unit']).extend({
  projectId: z.string('Choose a project.'),
});

export const resultSchema = z.discriminatedUnion('destination', [
  materialSchema.extend({ destination: z.literal('materials') }),
  materialSchema.extend({ destination: z.literal('quote'), unitPrice: field.price.nullable() }),
]);

/** Takes values of `resultSchema`, and resolves to the project. */
export async function addResultToProject(workspace, { projectId, destination, ...line }) {
  const project = selectRecord(workspace.store.getState(), 'projects', projectId);
  if (!project || !isProjectActive(project))
    throw new UserError('That project has been closed or deleted. Choose another.');
  await (destination === 'quote'
    ? addLineToDraftQuote(workspace, project, { kind: 'material', ...line })
    : addMaterial(workspace, project, { name: line.description, qty: line.qty, unit: line.unit }));
  return project;
}
