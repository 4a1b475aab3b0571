export function createPromptsApi (http) {
  return {
    /** @returns {Promise<{ id: number, text: string, locale: string }[]>} */
    listPrompts: async () => (await http.get('/prompts')).prompts
  }
}
