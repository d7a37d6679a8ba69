// What every client-written document must satisfy. The isValid… functions combine these.

function getChangedKeys() {
  return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
}

// Only the user in `ownerField` writes the document, and an update changes only `mutableKeys`.
function hasValidEnvelope(changedKeys, ownerField, fixedKeys, mutableKeys, groups) {
  let data = request.resource.data;
  let writableKeys = mutableKeys.concat(['fieldGroupUpdatedAt', 'serverUpdatedAt']);
  return isUser(data[ownerField])
    && data.serverUpdatedAt == request.time
    && data.createdAt is int
    && data.fieldGroupUpdatedAt.keys().hasOnly(groups)
    && changedKeys.hasOnly(resource == null ? writableKeys.concat(fixedKeys).concat([ownerField, 'createdAt']) : writableKeys);
}

// A field group changes only together with a newer timestamp.
function isGroupCurrent(changedKeys, group, keys) {
  let next = request.resource.data.fieldGroupUpdatedAt[group];
  let previous = resource == null ? -1 : resource.data.fieldGroupUpdatedAt[group];
  return next is int && (next > previous || (next == previous && !changedKeys.hasAny(keys)));
}

function isText(value, minLength, maxLength) {
  return value is string && value.size() >= minLength && value.size() <= maxLength;
}
