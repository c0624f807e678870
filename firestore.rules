rules_version = '2';

// What is not allowed here is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token outlives a suspension by up to an hour, so `active` is read each time.
    function isOwner(document) {
      return request.auth != null
        && document.inspectorId == request.auth.uid
        && get(/databases/$(database)/documents/inspectors/$(request.auth.uid)).data.active == true;
    }

    function isStart(before, after) {
      return before.open == true
        && before.state in ['assigned', 'mismatch']
        && after.diff(before).affectedKeys().hasOnly(['state', 'startedRevision'])
        && after.state == 'in_progress'
        && after.startedRevision == before.nextRevision;
    }

    function isNextRecord(record) {
      let job = get(/databases/$(database)/documents/jobs/$(record.jobId)).data;
      return job.inspectorId == record.inspectorId
        && job.id == record.jobId
        && job.open == true
        && record.revision == job.nextRevision
        && record.revision <= 3;
    }

    match /inspectors/{id} {
      allow get: if request.auth != null && request.auth.uid == id;
    }

    match /jobs/{id} {
      allow read: if isOwner(resource.data);
      allow update: if isOwner(resource.data) && isStart(resource.data, request.resource.data);
    }

    match /inspections/{id} {
      allow read: if isOwner(resource.data);
      allow create: if isOwner(request.resource.data)
        && request.resource.data.id == id
        && isNextRecord(request.resource.data);
      // A retry after a lost reply.
      allow update: if isOwner(resource.data) && request.resource.data == resource.data;
    }

    match /warehouseEntries/{id} {
      allow read: if isOwner(resource.data);
    }

    match /verifications/{id} {
      allow read: if isOwner(resource.data);
    }

    match /logbook/{id} {
      allow read: if isOwner(resource.data);
    }
  }
}
