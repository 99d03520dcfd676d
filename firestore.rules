rules_version = '2';

// Whatever is not allowed here is denied. A phone writes only its own display name, its own new
// pending contribution, and `read` on its own notifications.
service cloud.firestore {
  match /databases/{database}/documents {
    // A password change or a deletion replaces the generation, which ends every older sign-in.
    function live() {
      return request.auth != null
        && request.auth.token.gen
          == get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data.generation;
    }

    function isMe(uid) {
      return request.auth.uid == uid;
    }

    function membership(eventId) {
      return get(/databases/$(database)/documents/memberships/$(eventId + '_' + request.auth.uid)).data;
    }

    function isMember(eventId) {
      return membership(eventId).status == 'active';
    }

    function isOrganiser(eventId) {
      return isMember(eventId) && membership(eventId).role == 'organiser';
    }

    function collectedOrOrganises(data) {
      return isOrganiser(data.eventId) || (isMember(data.eventId) && isMe(data.collectorId));
    }

    function changesOnly(key) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly([key]);
    }

    function isText(value, most) {
      return value is string && value.size() > 0 && value.size() <= most;
    }

    function isOptionalText(value, most) {
      return value == null || isText(value, most);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}');
    }

    function isUuid(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isAmount(value) {
      return value is int && value >= 1 && value <= 100000000;
    }

    function isGift(entry) {
      return entry.kind in ['cedis', 'in_kind', 'foreign']
        && (entry.kind == 'cedis'
          ? isAmount(entry.amountPesewas)
            && entry.method in ['cash', 'mobile_money', 'cheque', 'bank']
            && isOptionalText(entry.reference, 40)
          : entry.amountPesewas is int && entry.amountPesewas == 0
            && entry.method == null && entry.reference == null)
        && (entry.kind == 'in_kind' ? isText(entry.item, 120) : entry.item == null)
        && (entry.kind == 'foreign'
          ? entry.foreignCurrency.matches('[A-Z]{3}') && isAmount(entry.foreignAmount)
          : entry.foreignCurrency == null && entry.foreignAmount == null);
    }

    function isNewEntry(entry) {
      let keys = [
        'format', 'eventId', 'collectorId', 'recordedById', 'contributorName', 'contributorPhone',
        'note', 'from', 'givenTo', 'kind', 'amountPesewas', 'method', 'reference', 'item',
        'foreignCurrency', 'foreignAmount', 'announce', 'replacesId', 'held', 'status',
        'createdAt', 'deviceSeq', 'receivedAt'
      ];
      return entry.keys().hasAll(keys) && entry.keys().hasOnly(keys)
        && entry.format == 1
        && entry.status == 'pending_sync'
        && isId(entry.eventId)
        && isId(entry.collectorId)
        && isText(entry.contributorName, 120)
        && (entry.contributorPhone == null || entry.contributorPhone.matches('[+][1-9][0-9]{5,18}'))
        && isOptionalText(entry.note, 140)
        && isOptionalText(entry.from, 120)
        && isOptionalText(entry.givenTo, 60)
        && isGift(entry)
        && entry.announce in ['full', 'name_only', 'none']
        && (entry.replacesId == null || isUuid(entry.replacesId))
        && entry.held is bool
        && entry.createdAt is timestamp
        && entry.deviceSeq is int && entry.deviceSeq >= 0
        && entry.receivedAt == request.time;
    }

    match /users/{uid} {
      allow get: if live() && isMe(uid);
      allow update: if live() && isMe(uid) && changesOnly('displayName')
        && isText(request.resource.data.displayName, 120);
    }

    match /events/{eventId} {
      allow read: if live() && request.auth.uid in resource.data.memberIds;

      match /announcements/{receiptSeq} {
        allow read: if live() && isMember(eventId)
          && membership(eventId).role in ['organiser', 'announcer'];
      }
    }

    match /memberships/{id} {
      allow read: if live() && (isMe(resource.data.userId) || isOrganiser(resource.data.eventId));
    }

    match /contributions/{id} {
      // A phone looks before it creates, so that a lost reply cannot pass for a refusal.
      allow get: if live() && resource == null;
      allow read: if live()
        && (isMe(resource.data.recordedById) || collectedOrOrganises(resource.data));
      // A former member's entry is still cash in a hand. The server makes it a conflict.
      allow create: if live() && isUuid(id) && isNewEntry(request.resource.data)
        && isMe(request.resource.data.recordedById)
        && membership(request.resource.data.eventId).wasActive == true;
    }

    match /smsLogs/{id} {
      allow read: if live() && collectedOrOrganises(resource.data);
    }

    match /notifications/{id} {
      allow read: if live() && isMe(resource.data.userId);
      allow update: if live() && isMe(resource.data.userId) && changesOnly('read')
        && request.resource.data.read is bool;
    }

    match /handovers/{id} {
      allow read: if live() && (isMe(resource.data.collectorId) || isOrganiser(resource.data.eventId));
    }

    match /expenses/{id} {
      allow read: if live() && isOrganiser(resource.data.eventId);
    }
  }
}
