import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBooks } from '../hooks/useBooks';
import type { Books } from '../models/book';
import { SkeletonRows } from './Skeleton';

/** Draws its content once these coins' books, or every coin's, are loaded. */
export function WithBooks({
  coinIds,
  children,
}: {
  coinIds?: readonly string[];
  children: (books: Books) => ReactNode;
}) {
  const books = useBooks(coinIds);
  return books ? (
    children(books)
  ) : (
    <View className='p-4'>
      <SkeletonRows count={4} />
    </View>
  );
}
