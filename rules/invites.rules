// Written only by Cloud Functions, and read by whoever has verified the invited address.
match /invites/{id} {
  allow read: if request.auth != null
    && request.auth.token.email_verified == true
    && resource.data.email == request.auth.token.email.lower();
}
