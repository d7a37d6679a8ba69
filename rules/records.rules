// What every client-written document must satisfy. The isValid… functions combine these.

function getChangedKeys() {
  return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
}

function getChangedGroups() {
  return request.resource.data.fieldGroupUpdatedAt
    .diff(resource == null ? {} : resource.data.fieldGroupUpdatedAt)
    .affectedKeys();
}

// A field group changes only together with a newer timestamp.
function isGroupNewer(group) {
  let next = request.resource.data.fieldGroupUpdatedAt[group];
  return next is int && next > (resource == null ? -1 : resource.data.fieldGroupUpdatedAt.get(group, -1));
}

function isText(value, minLength, maxLength) {
  return value is string && value.size() >= minLength && value.size() <= maxLength;
}
