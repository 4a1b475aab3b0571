/** Why Kinleaf asks for each permission, shown after a denial. */
export const PERMISSION_MESSAGES = {
  camera: { title: 'Kinleaf can’t use the camera', message: 'Allow the camera in Settings to take photos and videos here. You can still choose ones you already have.' },
  contacts: { title: 'Kinleaf can’t see your contacts', message: 'Allow contacts in Settings to bring in names, photos and birthdays. You can still add people yourself.' },
  microphone: { title: 'Kinleaf can’t use the microphone', message: 'Allow the microphone in Settings to record voices and videos. Everything else keeps working.' },
  photos: { title: 'Kinleaf can’t add to your photos', message: 'Allow it in Settings to save copies there. You can still share a copy.' }
}
