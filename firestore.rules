rules_version = '2';

// Whatever is not allowed here is denied, which covers the server's own collections.
// A missing field, or a comparison with the wrong type, is an error and so denies too.
service cloud.firestore {
  match /databases/{database}/documents {
    function isProven() {
      return request.auth.token.get('email_verified', false) == true;
    }

    function isListedIn(markers) {
      return exists(/databases/$(database)/documents/$(markers)/$(request.auth.uid));
    }

    // A token lasts an hour, even if its account is deleted or goes to the address's real owner.
    function isSignedIn() {
      return !isListedIn('deletedAccounts') && (isProven() || !isListedIn('reclaimedAccounts'));
    }

    function isOwner(userId) {
      return request.auth.uid == userId && isSignedIn();
    }

    function ownsAddress(email) {
      return request.auth.token.email == email && isProven() && isSignedIn();
    }

    function isCarerOf(userId) {
      let key = userId + ':' + request.auth.token.email;
      let link = get(/databases/$(database)/documents/careLinks/$(key)).data;
      return link.state == 'accepted' && isOwner(link.carerId) && isProven();
    }

    function hasOnly(data, fields) {
      return data.format == 1 && data.keys().hasOnly(fields.concat(['format']));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // The app uses the address until it has a name.
    function isOwnName(value) {
      return isText(value, 60) || value == request.auth.token.email;
    }

    function isBetween(value, min, max) {
      return value >= min && value <= max;
    }

    // Never compared with the server's clock: a phone whose clock is wrong must lose nothing.
    function isTime(epochMs) {
      return epochMs is int && isBetween(epochMs, 0, 100000000000000);
    }

    function isDay(value) { return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'); }
    function isUtcOffset(minutes) { return isBetween(minutes, -1080, 1080); }

    function talliedMetrics() { return ['hr', 'spo2', 'bp', 'rr', 'uv', 'mood', 'fatigue']; }
    function dailyMetrics() { return ['steps', 'distance', 'kcal', 'sleep']; }
    function metrics() { return talliedMetrics().concat(dailyMetrics()); }

    // Heart rate comes first, because it is most of every backlog.
    function isValid(metric, value) {
      return (metric == 'hr' && isBetween(value, 30, 220))
        || (metric == 'spo2' && isBetween(value, 70, 100))
        || (metric == 'bp' && isBetween(value, 70, 250))
        || (metric == 'rr' && isBetween(value, 5, 60))
        || (metric == 'uv' && isBetween(value, 0, 15))
        || (metric in ['sleep', 'mood', 'fatigue'] && isBetween(value, 0, 100))
        || (metric in ['steps', 'distance', 'kcal'] && value >= 0);
    }

    // The facts that a reading shares with its alert.
    function isMeasurement(data) {
      return isValid(data.metric, data.value)
        && (data.metric == 'bp' ? isBetween(data.value2, 40, 150) : data.get('value2', 0) is number)
        && isTime(data.takenAt) && isDay(data.day) && isUtcOffset(data.utcOffsetMin);
    }

    match /careLinks/{key} {
      allow read: if isOwner(resource.data.wearerId) || ownsAddress(resource.data.carerEmail);
    }

    match /latest/{userId} {
      function isLatest(data) {
        return hasOnly(data, ['userId', 'revision', 'readings', 'displayName', 'battery',
            'lastSyncAt', 'utcOffsetMin', 'quietAfter'])
          && data.userId == userId && data.revision is int
          && data.readings.keys().hasOnly(metrics())
          && isOwnName(data.displayName) && isBetween(data.get('battery', 0), 0, 100)
          && isTime(data.lastSyncAt) && isTime(data.get('quietAfter', 0))
          && isUtcOffset(data.utcOffsetMin);
      }
      allow get: if isOwner(userId) || isCarerOf(userId);
      allow create, update: if isOwner(userId) && isLatest(request.resource.data);
    }

    match /users/{userId} {
      function isFiledAt(data, id) {
        return data.id == id && data.userId == userId;
      }
      function isProfile(data) {
        return hasOnly(data, ['id', 'email', 'displayName', 'createdAt', 'units', 'strideM',
            'sosTemplate', 'followsOnly', 'emailOutOfRange'])
          && data.id == userId && data.email == request.auth.token.email
          && isOwnName(data.displayName) && isText(data.sosTemplate, 300) && isTime(data.createdAt)
          && data.units in ['km', 'miles'] && isBetween(data.strideM, 0.2, 2)
          && data.followsOnly is bool && data.emailOutOfRange is bool;
      }
      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId) && isProfile(request.resource.data);

      match /devices/{id} {
        function isDevice(data) {
          return hasOnly(data, ['id', 'userId', 'bleId', 'name', 'firmware', 'pairedAt',
              'lastSyncAt', 'battery'])
            && isFiledAt(data, id) && isBetween(data.get('battery', 0), 0, 100)
            && isText(data.bleId, 100) && isText(data.name, 100) && isText(data.firmware, 100)
            && isTime(data.pairedAt) && isTime(data.get('lastSyncAt', 0));
        }
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isDevice(request.resource.data);
      }

      match /schedules/{id} {
        function isSchedule(data) {
          let clockTime = '([01][0-9]|2[0-3]):[0-5][0-9]';
          return hasOnly(data, ['userId', 'intervalMin', 'metrics', 'quietStart', 'quietEnd',
              'enabled'])
            && id == userId && data.userId == userId && data.enabled is bool
            && data.intervalMin in [30, 60, 120, 240] && data.metrics.hasOnly(metrics())
            && data.quietStart.matches(clockTime) && data.quietEnd.matches(clockTime);
        }
        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId) && isSchedule(request.resource.data);
      }

      match /sosContacts/{id} {
        function isContact(data) {
          return hasOnly(data, ['id', 'userId', 'name', 'phone']) && isFiledAt(data, id)
            && isText(data.name, 60) && data.phone.matches('[+][1-9][0-9]{3,18}');
        }
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isContact(request.resource.data);
      }

      match /thresholds/{metric} {
        function isThreshold(data) {
          return hasOnly(data, ['userId', 'metric', 'low', 'high', 'enabled', 'triggersSos'])
            && data.userId == userId && data.metric == metric && metric in metrics()
            && (!('low' in data) || isValid(metric, data.low))
            && (!('high' in data) || isValid(metric, data.high))
            && (!data.keys().hasAll(['low', 'high']) || data.low < data.high)
            && data.enabled is bool && data.triggersSos is bool;
        }
        allow read: if isOwner(userId) || isCarerOf(userId);
        allow create, update: if isOwner(userId) && isThreshold(request.resource.data);
      }

      // A resend is refused, and its whole batch with it, so that no tally counts a reading twice.
      match /readings/{id} {
        function areStages(minutes) {
          return minutes.size() == 4
            && minutes.deep >= 0 && minutes.light >= 0 && minutes.rem >= 0 && minutes.awake >= 0;
        }
        function isReading(data) {
          return hasOnly(data, ['id', 'userId', 'metric', 'value', 'value2', 'unit', 'source',
              'takenAt', 'status', 'syncedAt', 'day', 'utcOffsetMin', 'stages', 'rawCount',
              'countingSince'])
            && isFiledAt(data, id) && isMeasurement(data) && isText(data.unit, 20)
            && data.source in ['manual', 'scheduled', 'continuous']
            && data.status in ['normal', 'low', 'high']
            && data.get('syncedAt', 0) is int && data.get('countingSince', 0) is int
            && data.get('rawCount', 0) >= 0 && (!('stages' in data) || areStages(data.stages));
        }
        function supersedes(data, stored) {
          return stored.metric in dailyMetrics() && data.metric == stored.metric
            && data.takenAt > stored.takenAt && isReading(data);
        }
        function isTombstoneOf(data, stored) {
          return data.deleted == true && !('deleted' in stored)
            && hasOnly(data, ['id', 'userId', 'day', 'deleted']) && isFiledAt(data, id);
        }
        function replaces(data, stored) {
          return data.day == stored.day && (supersedes(data, stored) || isTombstoneOf(data, stored));
        }
        function mayStore(data, existing) {
          return existing == null ? isReading(data) : replaces(data, existing.data);
        }
        allow read: if isOwner(userId) || isCarerOf(userId);
        // One rule for both, because a `set` would be tried against each of two.
        allow create, update: if isOwner(userId) && mayStore(request.resource.data, resource);
      }

      match /days/{day} {
        function isSummary(data) {
          return hasOnly(data, ['day', 'revision', 'tallies', 'daily'])
            && data.day == day && isDay(day) && data.revision is int
            && data.get('tallies', {}).keys().hasOnly(talliedMetrics())
            && data.get('daily', {}).keys().hasOnly(dailyMetrics());
        }
        allow read: if isOwner(userId) || isCarerOf(userId);
        allow create, update: if isOwner(userId) && isSummary(request.resource.data);
      }

      match /alerts/{id} {
        function fitsItsKind(data) {
          let common = ['id', 'userId', 'aboutUserId', 'kind', 'text', 'read', 'createdAt'];
          return (data.kind == 'scheduleFail' && hasOnly(data, common))
            || (data.kind == 'sos' && hasOnly(data, common.concat(['sosEventId']))
              && isText(data.sosEventId, 128))
            || (data.kind == 'outOfRange' && hasOnly(data, common.concat(['readingId', 'metric',
                'value', 'value2', 'status', 'takenAt', 'day', 'utcOffsetMin']))
              && isText(data.readingId, 128) && isMeasurement(data) && data.status in ['low', 'high']);
        }
        function isOwnAlert(data) {
          return fitsItsKind(data) && isFiledAt(data, id) && data.aboutUserId == userId
            && isText(data.text, 500) && data.read is bool && isTime(data.createdAt);
        }
        function atMostMarksRead(data, stored) {
          return data.diff(stored).affectedKeys().hasOnly(['read']) && data.read in [true, stored.read];
        }
        allow read: if isOwner(userId);
        allow create: if isOwner(userId) && isOwnAlert(request.resource.data);
        allow update: if isOwner(userId) && atMostMarksRead(request.resource.data, resource.data);
      }

      match /sosEvents/{id} {
        function isSosEvent(data) {
          return hasOnly(data, ['id', 'userId', 'phoneId', 'cause', 'readingId', 'createdAt',
              'utcOffsetMin', 'state', 'deadline', 'raisedAt', 'okAt', 'pressTs'])
            && isFiledAt(data, id) && data.pressTs is list
            && isText(data.phoneId, 128) && isText(data.get('readingId', ''), 128)
            && data.cause in ['manual', 'bracelet', 'threshold']
            && data.state in ['countdown', 'cancelled', 'sent', 'failed']
            && isTime(data.createdAt) && isTime(data.deadline) && isUtcOffset(data.utcOffsetMin)
            && isTime(data.get('raisedAt', 0)) && isTime(data.get('okAt', 0));
        }
        allow read: if isOwner(userId) || isCarerOf(userId);
        allow create, update: if isOwner(userId) && isSosEvent(request.resource.data);
      }

      match /sosReceipts/{eventId} {
        allow read: if isOwner(userId) || isCarerOf(userId);
      }
    }
  }
}
