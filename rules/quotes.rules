// Prices are private to the owner.

match /companies/{companyId}/quotes/{id} {
  function hasSnapshotUnlessDraft() {
    let data = request.resource.data;
    return data.status == 'draft'
      ? data.sentSnapshot == null && data.sentAt == null
      : data.sentSnapshot != null && data.sentAt != null;
  }

  // What the client received is frozen until the quote returns to draft. The draft's own fields and
  // lines stay writable, so a late edit from an offline device is not refused; nothing shows it.
  function keepsSentContent() {
    let frozenKeys = request.resource.data.status == 'draft' ? ['number'] : ['number', 'sentAt', 'sentSnapshot'];
    return resource == null || resource.data.status == 'draft' || !getChangedKeys().hasAny(frozenKeys);
  }

  allow read: if isCompanyOwner(companyId);
  allow create, update: if canManageProjectChild(companyId)
    && isValidQuotesWrite(getChangedKeys())
    && hasSnapshotUnlessDraft()
    && keepsSentContent();
}

match /companies/{companyId}/quoteLines/{id} {
  allow read: if isCompanyOwner(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidQuoteLinesWrite(getChangedKeys());
}

// A claim has only immutable fields, so an update can only be an identical rewrite.
match /companies/{companyId}/quoteNumbers/{number} {
  allow read: if isCompanyOwner(companyId);
  allow create, update: if isCompanyOwner(companyId) && isValidQuoteNumbersWrite(getChangedKeys());
}

match /companies/{companyId}/priceBookItems/{id} {
  allow read: if isCompanyOwner(companyId);
  allow create, update: if isCompanyOwner(companyId) && isValidPriceBookItemsWrite(getChangedKeys());
}
