import { findOffensiveWord } from '../../../domain/contentFilter';
import { createFormSchema } from '../../../domain/createFormSchema';
import { MAX_BODY_LENGTH } from '../../../domain/forum';
import { requiredText } from '../../../domain/fields';

function checkLanguage(content, context) {
  for (const [fieldName, text] of Object.entries(content)) {
    const word = findOffensiveWord(text);
    if (!word) continue;
    const message = `Take out “${word}” to post this. Keep it fit for a client to read.`;
    context.addIssue({ code: 'custom', path: [fieldName], message });
  }
}

/** The stored schema also accepts the empty body of a deleted post. */
export const POST_SCHEMA = createFormSchema('forumPosts', ['title'])
  .extend({ body: requiredText(MAX_BODY_LENGTH, 'Write something first.') })
  .superRefine(checkLanguage);
