// Prices are private to the owner.

match /companies/{companyId}/quotes/{id} {
  allow read: if isCompanyOwner(companyId);
  allow create, update: if canManageProjectChild(companyId) && isValidQuotesWrite(getChangedKeys());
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
