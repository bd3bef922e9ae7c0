import { useMemo } from 'react';

import type { PagedQuery } from '../../components/lists/PagedList';
import { commentsApi, useListCommentPagesInfiniteQuery } from '../../services/api/commentsApi';
import { flattenPages } from '../../services/api/cursorPaging';
import type { Comment, Entry } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';

interface CommentList {
  query: PagedQuery<Comment>;
  /** Oldest first. */
  comments: Comment[];
  cacheSentComment(comment: Comment): void;
}

/** A sent comment is appended to the loaded pages, and arrives again with a later page. */
function sortUniqueComments(comments: Comment[]): Comment[] {
  const commentsById = new Map(comments.map(comment => [comment.id, comment]));
  return Array.from(commentsById.values()).sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export function useComments(entry: Entry): CommentList {
  const dispatch = useAppDispatch();
  const thread = { entryId: entry.id, entryAuthorId: entry.authorId };
  const query = useListCommentPagesInfiniteQuery(thread);
  const { currentData, isFetching } = query;
  const comments = useMemo(() => sortUniqueComments(flattenPages(currentData)), [currentData]);

  function cacheSentComment(comment: Comment): void {
    dispatch(
      currentData && !isFetching
        ? commentsApi.util.updateQueryData('listCommentPages', thread, ({ pages }) => {
            pages.at(-1)?.results.push(comment);
          })
        : commentsApi.util.invalidateTags(['comments']),
    );
  }

  return { query, comments, cacheSentComment };
}
