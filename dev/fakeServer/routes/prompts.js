const PROMPTS = [
  { id: 1, text: 'What did Sunday smell like at your grandmother’s?', locale: 'en' },
  { id: 2, text: 'Who taught you to ride a bicycle, and where?', locale: 'en' },
  { id: 3, text: 'When did {name} make you laugh the hardest?', locale: 'en' }
]

export const createPromptRoutes = () => [{ method: 'GET', path: '/prompts', handler: () => ({ prompts: PROMPTS }) }]
