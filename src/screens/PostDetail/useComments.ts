import { useMemo } from 'react';

import type { PagedQuery } from '../../components/lists/PagedList';
import { commentsApi, useListCommentPagesInfiniteQuery } from '../../services/api/commentsApi';
import { flattenPages } from '../../services/api/cursorPaging';
import type { Comment, Entry } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';

interface CommentList {
  query: PagedQuery<Comment>;
  comments: Comment[];
  cacheSentComment(comment: Comment): void;
}

const NO_COMMENTS = { pages: [] };

/** A sent comment arrives again with a later page, and stays where its writer saw it appear. */
function removeDuplicates(comments: Comment[]): Comment[] {
  return Array.from(new Map(comments.map(comment => [comment.id, comment])).values());
}

export function useComments(entry: Entry): CommentList {
  const dispatch = useAppDispatch();
  const thread = { entryId: entry.id, entryAuthorId: entry.authorId };
  const query = useListCommentPagesInfiniteQuery(thread);
  const { currentData, isFetching } = query;
  const comments = useMemo(() => removeDuplicates(flattenPages(currentData)), [currentData]);

  function cacheSentComment(comment: Comment): void {
    dispatch(
      currentData && !isFetching
        ? commentsApi.util.updateQueryData('listCommentPages', thread, ({ pages }) => {
            pages.at(-1)?.results.push(comment);
          })
        : commentsApi.util.invalidateTags(['comments']),
    );
  }

  // Offline, the entry's count still shows that there is nothing to load.
  const isKnownEmpty = !currentData && query.error !== undefined && entry.commentCount === 0;
  return {
    query: isKnownEmpty ? { ...query, currentData: NO_COMMENTS } : query,
    comments,
    cacheSentComment,
  };
}
