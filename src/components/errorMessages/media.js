export const MEDIA_MESSAGES = {
  media_count_exceeded: 'A memory holds up to 10 photos, videos and recordings. Remove one, or start another memory.',
  video_too_long: 'Videos can be up to 5 minutes long. Trim this one and try again.',
  audio_too_long: 'Recordings can be up to 30 minutes long.',
  file_too_large: 'This file is larger than 4 GB, which is the most Kinleaf can keep.',
  file_unreadable: 'We couldn’t read that file. It may be damaged, or in a format this phone can’t open.',
  file_not_found: 'This is still uploading from the phone it was added on.',
  disk_full: 'This phone is out of space. Free some up and try again.',
  storage_limit_exceeded: 'There isn’t room for this in your plan. Upgrade for more space, or delete something you no longer need.'
}
