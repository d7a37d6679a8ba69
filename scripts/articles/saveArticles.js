const { isDeepStrictEqual } = require('node:util');

/** Makes the published learning articles equal `articles`, writing only the differences. */
async function replaceLearningArticles(firestore, articles) {
  const collection = firestore.collection('articles');
  const { docs } = await collection.where('kind', '==', 'learning').get();
  const publishedById = new Map(docs.map((document) => [document.id, document.data()]));
  const changed = articles.filter(
    ({ id, ...fields }) => !isDeepStrictEqual(fields, publishedById.get(id)),
  );
  const removed = docs.filter((document) => !articles.some(({ id }) => id === document.id));

  const batch = firestore.batch();
  for (const { id, ...fields } of changed) batch.set(collection.doc(id), fields);
  for (const document of removed) batch.delete(document.ref);
  await batch.commit();
  return { savedCount: changed.length, removedCount: removed.length };
}

/** Adds the `articles` that are not yet published. Resolves to how many that was. */
async function addNewsArticles(firestore, articles) {
  if (articles.length === 0) return 0;
  const fieldsById = new Map(articles.map(({ id, ...fields }) => [id, fields]));
  const references = [...fieldsById.keys()].map((id) => firestore.doc(`articles/${id}`));
  const missing = (await firestore.getAll(...references)).filter((document) => !document.exists);

  const batch = firestore.batch();
  for (const document of missing) batch.set(document.ref, fieldsById.get(document.id));
  await batch.commit();
  return missing.length;
}

module.exports = { addNewsArticles, replaceLearningArticles };
