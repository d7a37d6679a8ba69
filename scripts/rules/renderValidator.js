const { z } = require('zod');

const renderList = (items) => `[${items.map((item) => `'${item}'`).join(', ')}]`;

function renderBounds(value, { minimum, exclusiveMinimum, maximum }) {
  return [
    minimum > Number.MIN_SAFE_INTEGER && `${value} >= ${minimum}`,
    exclusiveMinimum !== undefined && `${value} > ${exclusiveMinimum}`,
    maximum < Number.MAX_SAFE_INTEGER && `${value} <= ${maximum}`,
  ];
}

function renderStringChecks(value, { minLength = 0, maxLength, pattern }) {
  if (!maxLength && !pattern) throw new Error(`${value} needs a maximum length or a pattern`);
  return [
    maxLength && `isText(${value}, ${minLength}, ${maxLength})`,
    pattern && `${value}.matches(${JSON.stringify(pattern)})`,
  ];
}

// Rules cannot loop, so a list of strings is bounded by its total length.
function renderListChecks(value, { items, minItems, maxItems }) {
  return [
    `${value} is list`,
    minItems && `${value}.size() >= ${minItems}`,
    `${value}.size() <= ${maxItems}`,
    items.enum && `${value}.hasOnly(${renderList(items.enum)})`,
    items.maxLength && `${value}.join('').size() <= ${maxItems * items.maxLength}`,
  ];
}

const CHECK_RENDERERS = {
  string: renderStringChecks,
  array: renderListChecks,
  number: (value, schema) => [`${value} is number`, ...renderBounds(value, schema)],
  integer: (value, schema) => [`${value} is int`, ...renderBounds(value, schema)],
  boolean: (value) => [`${value} is bool`],
  object: (value, { properties, additionalProperties }) => [
    `${value} is map`,
    additionalProperties === false &&
      `${value}.keys().hasOnly(${renderList(Object.keys(properties))})`,
  ],
  null: (value) => [`${value} == null`],
};

/** The rules expression that checks `value` against a JSON Schema. */
function renderCheck(value, schema) {
  const alternatives =
    schema.anyOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (alternatives)
    return `(${alternatives
      .map((option) => renderCheck(value, option))
      .reverse()
      .join(' || ')})`;
  if (schema.enum) return `${value} in ${renderList(schema.enum)}`;
  return CHECK_RENDERERS[schema.type](value, schema).filter(Boolean).join(' && ');
}

// The collection's own block checks a server time against request.time.
function renderFieldChecks({ fields, serverTimeFields }, fieldNames) {
  return fieldNames
    .filter((name) => !serverTimeFields.includes(name))
    .map((name) => renderCheck(`data.${name}`, z.toJSONSchema(fields[name])));
}

/** A create needs every group and may set the immutable keys. An update changes only mutable ones. */
function renderKeyChecks(collection) {
  const { fixedFieldNames, fieldNamesByGroup, ownerField } = collection;
  const groups = renderList(Object.keys(fieldNamesByGroup));
  const mutableKeys = [
    ...Object.values(fieldNamesByGroup).flat(),
    'fieldGroupUpdatedAt',
    'serverUpdatedAt',
  ];
  const createChecks = [
    `changedKeys.hasOnly(${renderList([...mutableKeys, ...fixedFieldNames, ownerField, 'createdAt'])})`,
    `changedGroups.hasAll(${groups})`,
    'data.createdAt is int',
    ...renderFieldChecks(collection, fixedFieldNames),
  ];
  return [
    `changedGroups.hasOnly(${groups})`,
    `(resource != null\n      ? changedKeys.hasOnly(${renderList(mutableKeys)})\n      : ${createChecks.join('\n        && ')})`,
  ];
}

/** Only a group that the write touches is validated, which keeps an edit cheap to evaluate. */
function renderGroupCheck(collection, group, fieldNames) {
  const checks = [`isGroupNewer('${group}')`, ...renderFieldChecks(collection, fieldNames)];
  return `('${group}' in changedGroups\n      ? ${checks.join('\n        && ')}\n      : !changedKeys.hasAny(${renderList(fieldNames)}))`;
}

/** The rules function `isValid<Collection>Write` for one entry of COLLECTIONS. */
function renderValidator(name, collection) {
  const checks = [
    `isUser(data.${collection.ownerField})`,
    'data.serverUpdatedAt == request.time',
    ...renderKeyChecks(collection),
    ...Object.entries(collection.fieldNamesByGroup).map(([group, fieldNames]) =>
      renderGroupCheck(collection, group, fieldNames),
    ),
  ];
  return [
    `function isValid${name[0].toUpperCase()}${name.slice(1)}Write(changedKeys) {`,
    '  let data = request.resource.data;',
    '  let changedGroups = getChangedGroups();',
    `  return ${checks.join('\n    && ')};`,
    '}\n',
  ].join('\n');
}

module.exports = { renderValidator };
