rules_version = '2';

// Whatever is not allowed here is denied. A phone writes only its own new pending contribution. It
// reads a book's records through the server, which gives each role only its share.
service cloud.firestore {
  match /databases/{database}/documents {
    // A sign-in lasts while its account lists it. One in format 1 has only its `generation`.
    function live() {
      let account = get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
      return request.auth.token.gen in account.get('sessions', [account.get('generation', null)]);
    }

    function isMe(uid) {
      return request.auth.uid == uid;
    }

    function membership(eventId) {
      return get(/databases/$(database)/documents/memberships/$(eventId + '_' + request.auth.uid)).data;
    }

    function mayFile(member) {
      return member.wasActive == true && member.get('stopped', false) == false;
    }

    function isText(value, most) {
      return value is string && value.size() > 0 && value.size() <= most;
    }

    function isOptionalText(value, most) {
      return value == null || isText(value, most);
    }

    function isOptionalTime(value) {
      return value == null || value is timestamp;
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
        && (entry.kind == 'in_kind' ? isText(entry.item, 120) : isOptionalText(entry.item, 120))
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
      let optionalKeys = [
        'correctionReason', 'givenAt', 'sentAt', 'givenOn', 'paperNo', 'skipAnnouncing', 'skipSms',
        'pledgeId', 'importId'
      ];
      return entry.keys().hasAll(keys) && entry.keys().hasOnly(keys.concat(optionalKeys))
        && entry.format in [1, 2]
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
        && isOptionalText(entry.get('correctionReason', null), 140)
        && isOptionalText(entry.get('givenOn', null), 10)
        && isOptionalText(entry.get('paperNo', null), 12)
        && isOptionalText(entry.get('pledgeId', null), 36)
        && isOptionalText(entry.get('importId', null), 36)
        && entry.get('skipAnnouncing', null) in [null, true]
        && entry.get('skipSms', null) in [null, true]
        && entry.held is bool
        && entry.createdAt is timestamp
        && isOptionalTime(entry.get('givenAt', null))
        && isOptionalTime(entry.get('sentAt', null))
        && entry.deviceSeq is int && entry.deviceSeq >= 0
        && entry.receivedAt == request.time;
    }

    match /users/{uid} {
      allow get: if live() && isMe(uid);
    }

    match /events/{eventId} {
      allow read: if live() && request.auth.uid in resource.data.memberIds;

      match /book/news {
        allow get: if live() && membership(eventId).status == 'active';
      }
    }

    match /contributions/{id} {
      // A former member's entry is still cash in a hand. The server makes it a conflict.
      allow create: if live() && isUuid(id) && isNewEntry(request.resource.data)
        && isMe(request.resource.data.recordedById)
        && mayFile(membership(request.resource.data.eventId));
    }

    match /notifications/{id} {
      allow read: if live() && isMe(resource.data.userId);
    }
  }
}
