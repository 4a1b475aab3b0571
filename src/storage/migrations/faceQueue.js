export const faceQueue = {
  name: 'faceQueue',
  sql: `
    CREATE TABLE face_queue (
      media_id TEXT PRIMARY KEY,
      state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'done', 'failed'))
    );
  `
}
