export const IMAGE_MESSAGES = {
  consent_required: 'Turn on “Find faces and read charts” in Settings first.',
  server_busy: 'Kinleaf is busy with other pictures. Please try again in a moment.',
  image_unreadable: 'We couldn’t read that picture. It may be damaged.',
  image_too_large: 'This picture is too large for us to read. Try a smaller copy.'
}
