const fs = require('node:fs');
const path = require('node:path');
const parseFrontMatter = require('gray-matter');
const { z } = require('zod');
const { parseMarkdownBlocks } = require('./parseMarkdownBlocks');

const LEARNING_DIRECTORY = path.join(__dirname, '../../content/learning');

const sourceSchema = z.object({
  title: z.string().trim().min(1).max(150),
  topic: z.string().trim().min(1).max(40),
  summary: z.string().trim().min(1).max(300),
  // YAML reads an unquoted YYYY-MM-DD as a Date.
  published: z.date(),
  // Keeps an article far below the app's limit for one stored value.
  body: z.string().trim().min(1).max(50000),
});

function parseArticle(fileText) {
  const { data, content } = parseFrontMatter(fileText);
  const result = sourceSchema.safeParse({ ...data, body: content });
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const { published, body, ...fields } = result.data;
  return {
    ...fields,
    kind: 'learning',
    blocks: parseMarkdownBlocks(body),
    publishedAt: published.getTime(),
  };
}

/** One article for each Markdown file in `directory`. The file name is the stable part of its id. */
function readLearningArticles(directory = LEARNING_DIRECTORY) {
  const fileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith('.md'));
  return fileNames.map((fileName) => {
    try {
      const article = parseArticle(fs.readFileSync(path.join(directory, fileName), 'utf8'));
      return { id: `learning-${path.basename(fileName, '.md')}`, ...article };
    } catch (error) {
      throw new Error(`${fileName}: ${error.message}`, { cause: error });
    }
  });
}

module.exports = { readLearningArticles };
