rules_version = '2';

// A client writes only documents that it owns. Cloud Functions write everything else, including
// roles and the organization document. A collection with no match block here is server-only.
service cloud.firestore {
  match /databases/{database}/documents {

    // Membership

    function getMember() {
      return get(/databases/$(database)/documents/members/$(request.auth.uid)).data;
    }

    function hasRole(orgId, roles) {
      let member = getMember();
      return member.isActive && member.orgId == orgId && member.role in roles;
    }

    function isMember(orgId) {
      return request.auth != null && hasRole(orgId, ['admin', 'inspector', 'lab']);
    }

    function isFieldMember(orgId) {
      return request.auth != null && hasRole(orgId, ['admin', 'inspector']);
    }

    function isAdmin(orgId) {
      return request.auth != null && hasRole(orgId, ['admin']);
    }

    function isLabStaff(orgId, labId) {
      return request.auth != null && hasRole(orgId, ['lab']) && getMember().labId == labId;
    }

    // Field types. The lengths equal those in domain/limits.js. A missing field counts as null.

    function isText(value) {
      return value is string && value.size() <= 200;
    }

    // The pattern of domain/documentIds.js. The functions cannot order or purge any other ID.
    function isDocumentId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function getDatePattern() {
      return '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
    }

    function isCalendarDate(value) {
      return value is string && value.matches(getDatePattern());
    }

    // An ISO 8601 time in UTC.
    function isInstant(value) {
      return value is string
        && value.matches(getDatePattern() + 'T([01][0-9]|2[0-3])(:[0-5][0-9]){2}([.][0-9]{3})?Z');
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function hasOptionalText(row, field) {
      let value = row.get(field, null);
      return value == null || (value is string && value.size() <= 200);
    }

    function hasOptionalNotes(row, field) {
      let value = row.get(field, null);
      return value == null || (value is string && value.size() <= 5000);
    }

    function hasOptionalInstant(row, field) {
      let value = row.get(field, null);
      return value == null || isInstant(value);
    }

    function hasOptionalNumber(row, field) {
      let value = row.get(field, null);
      return value == null || value is number;
    }

    // Owned rows

    function getMetadataFields() {
      return ['id', 'orgId', 'ownerId', 'createdAt', 'updatedAt', 'deleted', 'syncedAt'];
    }

    function hasOnlyFields(row, fields) {
      return row.keys().hasOnly(getMetadataFields().concat(fields));
    }

    function getStoredValue(field, defaultValue) {
      return resource == null ? defaultValue : resource.data.get(field, defaultValue);
    }

    function isUnchanged(row, field) {
      return resource == null || resource.data[field] == row[field];
    }

    // The push transaction reads a row before creating it.
    function canGetAbsentRow() {
      return resource == null && request.auth != null && isFieldMember(getMember().orgId);
    }

    // The rules below branch on this with `? :` instead of `&&`. The emulator first evaluates a
    // write without `resource`, and `&&` would run every field check in those passes too.
    function canReplaceStoredRow(row) {
      return !getStoredValue('deleted', false)
        && isUnchanged(row, 'ownerId')
        && isUnchanged(row, 'orgId')
        && isUnchanged(row, 'createdAt')
        // A batch of new rows is written without a read, so a late or repeated one must fail here.
        && (resource == null || row.updatedAt >= resource.data.updatedAt);
    }

    function canWriteOwnedRow(row, rowId) {
      return isFieldMember(row.orgId)
        && row.ownerId == request.auth.uid
        && row.id == rowId
        && isDocumentId(rowId)
        && row.createdAt is int
        && row.updatedAt is int
        && row.deleted is bool
        && row.syncedAt == request.time;
    }

    // getAfter lets one transaction create an inspection together with its children.
    function ownsLiveInspection(row) {
      let parent = getAfter(/databases/$(database)/documents/inspections/$(row.inspectionId)).data;
      return parent.ownerId == row.ownerId && parent.orgId == row.orgId && !parent.deleted;
    }

    function canWriteChildRow(row, rowId) {
      return canWriteOwnedRow(row, rowId)
        && isUnchanged(row, 'inspectionId')
        && ownsLiveInspection(row);
    }

    match /licenses/{licenseId} {
      function canWriteLicense(row) {
        return canWriteOwnedRow(row, licenseId)
          && hasOnlyFields(row, ['memberId', 'kind', 'number', 'issuer', 'expiresOn'])
          && row.memberId == row.ownerId
          && isText(row.kind)
          && isText(row.number)
          && isText(row.issuer)
          && isCalendarDate(row.expiresOn);
      }

      allow get: if canGetAbsentRow();
      allow read: if isFieldMember(resource.data.orgId);
      allow create, update: if canReplaceStoredRow(request.resource.data)
        ? canWriteLicense(request.resource.data) : false;
    }

    match /sites/{siteId} {
      function canWriteSite(row) {
        return canWriteOwnedRow(row, siteId)
          && hasOnlyFields(row, ['name', 'address', 'lat', 'lng', 'notes', 'ownerName'])
          && isText(row.name)
          && hasOptionalText(row, 'address')
          && hasOptionalNumber(row, 'lat')
          && hasOptionalNumber(row, 'lng')
          && hasOptionalNotes(row, 'notes')
          && hasOptionalText(row, 'ownerName');
      }

      allow get: if canGetAbsentRow();
      allow read: if isFieldMember(resource.data.orgId);
      allow create, update: if canReplaceStoredRow(request.resource.data)
        ? canWriteSite(request.resource.data) : false;
    }

    match /inspections/{inspectionId} {
      function canWriteInspection(row) {
        return canWriteOwnedRow(row, inspectionId)
          && respectsActiveOrders(row)
          && hasOnlyFields(row, [
            'siteId', 'siteName', 'siteAddress', 'inspectorId', 'inspectorName', 'specialty',
            'templateVersion', 'number', 'date', 'status', 'completedAt', 'answers', 'licenseIds',
            'licenses', 'activeOrderCount'
          ])
          && row.inspectorId == row.ownerId
          && isText(row.siteId)
          && hasOptionalText(row, 'siteName')
          && hasOptionalText(row, 'siteAddress')
          && hasOptionalText(row, 'inspectorName')
          && row.specialty in ['indoor_air', 'mold', 'lead', 'asbestos', 'other']
          && row.templateVersion is int
          && isText(row.number)
          && isCalendarDate(row.date)
          && row.status in ['draft', 'completed']
          && hasOptionalInstant(row, 'completedAt')
          && row.answers is map
          && row.answers.size() <= 500
          && isList(row.licenseIds, 100)
          && isList(row.licenses, 100);
      }

      function respectsActiveOrders(row) {
        let activeOrderCount = getStoredValue('activeOrderCount', 0);
        return row.get('activeOrderCount', 0) == activeOrderCount
          && (!row.deleted || activeOrderCount == 0);
      }

      allow get: if canGetAbsentRow();
      allow read: if isFieldMember(resource.data.orgId);
      allow create, update: if canReplaceStoredRow(request.resource.data)
        ? canWriteInspection(request.resource.data) : false;
    }

    match /samples/{sampleId} {
      function canWriteSample(row) {
        return canWriteChildRow(row, sampleId)
          && isUnordered(row)
          && hasOnlyFields(row, [
            'inspectionId', 'sampleCode', 'type', 'purpose', 'locationDesc', 'material',
            'collectedAt', 'flowLpm', 'postCalibrationFlowLpm', 'startAt', 'stopAt', 'volumeL',
            'targetVolumeL', 'cassetteSerialNumber', 'length', 'width', 'dimensionUnit', 'areaCm2',
            'surfaceType', 'homogeneousAreaId', 'notes', 'orderId', 'analysisCode'
          ])
          && isText(row.sampleCode)
          && row.type in ['air', 'bulk', 'swab', 'tape', 'dust-wipe', 'paint-chip', 'water', 'soil']
          && row.purpose in [
            'routine', 'outdoor_reference', 'clearance', 'personal', 'duplicate', 'field_blank'
          ]
          && hasOptionalText(row, 'locationDesc')
          && hasOptionalText(row, 'material')
          && hasOptionalInstant(row, 'collectedAt')
          && hasOptionalFlow(row, 'flowLpm')
          && hasOptionalFlow(row, 'postCalibrationFlowLpm')
          && hasOptionalInstant(row, 'startAt')
          && hasOptionalInstant(row, 'stopAt')
          && hasOptionalNumber(row, 'volumeL')
          && hasOptionalNumber(row, 'targetVolumeL')
          && hasOptionalText(row, 'cassetteSerialNumber')
          && hasOptionalNumber(row, 'length')
          && hasOptionalNumber(row, 'width')
          && row.get('dimensionUnit', null) in [null, 'in', 'cm']
          && hasOptionalNumber(row, 'areaCm2')
          && row.get('surfaceType', null) in [
            null, 'floor', 'sill', 'trough', 'play_area', 'yard', 'other'
          ]
          && hasOptionalText(row, 'homogeneousAreaId')
          && hasOptionalNotes(row, 'notes');
      }

      function hasOptionalFlow(row, field) {
        let value = row.get(field, null);
        return value == null || (value >= 0.1 && value <= 30);
      }

      // Only the server sets orderId and analysisCode, and an ordered sample is locked.
      function isUnordered(row) {
        return getStoredValue('orderId', null) == null
          && row.get('orderId', null) == null
          && row.get('analysisCode', null) == null;
      }

      allow get: if canGetAbsentRow();
      allow read: if isFieldMember(resource.data.orgId);
      allow create, update: if canReplaceStoredRow(request.resource.data)
        ? canWriteSample(request.resource.data) : false;
    }

    match /homogeneousAreas/{areaId} {
      function canWriteArea(row) {
        return canWriteChildRow(row, areaId)
          && hasOnlyFields(row, [
            'inspectionId', 'code', 'description', 'materialClass', 'locations', 'quantity',
            'quantityUnit', 'isFriable', 'condition', 'isAssumed'
          ])
          && isText(row.code)
          && isText(row.description)
          && row.materialClass in ['surfacing', 'thermal', 'thermal_patch', 'miscellaneous']
          && hasOptionalNotes(row, 'locations')
          && hasOptionalNumber(row, 'quantity')
          && row.get('quantityUnit', null) in [null, 'square_feet', 'linear_feet', 'each']
          && row.get('isFriable', null) in [null, true, false]
          && row.get('condition', null) in [null, 'good', 'damaged', 'significantly_damaged']
          && row.isAssumed is bool;
      }

      allow get: if canGetAbsentRow();
      allow read: if isFieldMember(resource.data.orgId);
      allow create, update: if canReplaceStoredRow(request.resource.data)
        ? canWriteArea(request.resource.data) : false;
    }

    match /photos/{photoId} {
      // Deleting a photo removes the bytes at remoteKey, so it must be the owner's own upload.
      function hasOwnMediaKey(row) {
        let segments = row.remoteKey.split('/');
        return segments.size() == 4
          && segments[0:3] == [row.orgId, 'photo', row.ownerId]
          && isDocumentId(segments[3]);
      }

      function canWritePhoto(row) {
        return canWriteChildRow(row, photoId)
          && hasOnlyFields(row, [
            'inspectionId', 'sampleId', 'remoteKey', 'takenAt', 'lat', 'lng', 'caption', 'width',
            'height'
          ])
          && hasOwnMediaKey(row)
          && isUnchanged(row, 'remoteKey')
          && hasOptionalText(row, 'sampleId')
          && isInstant(row.takenAt)
          && hasOptionalNumber(row, 'lat')
          && hasOptionalNumber(row, 'lng')
          && hasOptionalText(row, 'caption')
          && hasOptionalNumber(row, 'width')
          && hasOptionalNumber(row, 'height');
      }

      allow get: if canGetAbsentRow();
      allow read: if isFieldMember(resource.data.orgId);
      allow create, update: if canReplaceStoredRow(request.resource.data)
        ? canWritePhoto(request.resource.data) : false;
    }

    // Server-written rows

    function canReadOrderRow(row) {
      return isFieldMember(row.orgId) || isLabStaff(row.orgId, row.labId);
    }

    match /organizations/{orgId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /members/{uid} {
      // A device reads its own member even when inactive, which is how it learns of deactivation.
      allow get: if request.auth != null && request.auth.uid == uid;
      allow read: if isAdmin(resource.data.orgId);
    }

    match /labs/{labId} {
      allow read: if isFieldMember(resource.data.orgId)
        || isLabStaff(resource.data.orgId, resource.data.id);
    }

    match /templates/{templateId} {
      allow read: if isFieldMember(resource.data.orgId);
    }

    match /orders/{orderId} {
      allow read: if canReadOrderRow(resource.data);
    }

    match /results/{resultId} {
      allow read: if canReadOrderRow(resource.data);
    }

    match /statusEvents/{eventId} {
      allow read: if canReadOrderRow(resource.data);
    }

    match /notifications/{notificationId} {
      function isRecipient() {
        return isMember(resource.data.orgId) && resource.data.ownerId == request.auth.uid;
      }

      function changesOnlyReadAt(row) {
        return row.diff(resource.data).affectedKeys().hasOnly(['readAt', 'syncedAt'])
          && hasOptionalInstant(row, 'readAt')
          && row.syncedAt == request.time;
      }

      allow read: if isRecipient();
      allow update: if isRecipient() && changesOnlyReadAt(request.resource.data);
    }
  }
}
