import { useEffect } from 'react'
import { useLibrary } from './useLibrary.js'
import { useLibraryQuery } from './useLibraryQuery.js'
import { useObservable } from './useObservable.js'

export const CHAT_TOPICS = ['chat', 'message', 'collection']

export const useIsConnected = () => useObservable(useLibrary().messages).isConnected

export const useChats = () => useLibraryQuery({ key: ['chats'], topics: CHAT_TOPICS, load: ({ chats }) => chats.listChats() })

export const useChat = (chatId) => useLibraryQuery({ key: ['chat', chatId], topics: CHAT_TOPICS, load: ({ chats }) => chats.getChat(chatId) })

export const useUnreadCount = () => useChats().data?.reduce((sum, chat) => sum + chat.unreadCount, 0) ?? 0

export function useContacts () {
  return useLibraryQuery({ key: ['contacts'], topics: ['collection'], load: ({ chats }) => chats.listContacts() }).data ?? []
}

/** Queries a challenge's scores by user id, and refreshes them from the server on each connection. */
export function useChallengeScores (gameId) {
  const { game } = useLibrary()
  const isConnected = useIsConnected()
  useEffect(() => {
    // If this fails, the scores that this device knows stay on screen.
    if (isConnected) Promise.allSettled([game.joinChallenge(gameId)])
  }, [game, gameId, isConnected])
  return useLibraryQuery({ key: ['challengeScores', gameId], topics: ['gameSession'], load: () => game.getScores(gameId) })
}
