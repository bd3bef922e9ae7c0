import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildComment, buildPost } from '../../../test/socialBuilders';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { stubCommunity } from '../../../test/stubCommunity';
import type { Comment } from '../../services/api/generated';
import { draftSaved } from '../../store/journal/draftsSlice';
import { PostDetailScreen } from './PostDetailScreen';

const CREATE_COMMENT = 'POST /entries/:id/comments';

async function renderPost(entry = buildPost('Soup'), comments: Comment[] = []) {
  stubApi({ 'GET /entries/:id': entry, 'GET /entries/:id/comments': { results: comments } });
  const view = await renderScreen('PostDetail', PostDetailScreen, {
    params: { entryId: entry.id },
  });
  await screen.findByText(comments[0]?.text ?? 'No comments yet');
  return view;
}

async function sendComment(text: string) {
  fireEvent.changeText(screen.getByLabelText('Comment'), text);
  await pressButton('Send');
}

async function renderFailedComment() {
  stubApi({ [CREATE_COMMENT]: buildProblem(503, 'unavailable') });
  await renderPost();
  await sendComment('Recipe, please');
  await screen.findByText(/Threefold is busy/);
  stubApi({ [CREATE_COMMENT]: buildComment({ text: 'Stored comment' }) });
}

test('a sent comment appears and clears the composer', async () => {
  stubApi({ [CREATE_COMMENT]: buildComment({ text: 'Recipe, please' }) });
  await renderPost();

  await sendComment(' Recipe, please\n');

  expect(await screen.findByText('Recipe, please')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

test('a failed comment keeps its text and is retried with the same clientId', async () => {
  await renderFailedComment();

  await pressButton('Send');

  await screen.findByText('Stored comment');
  const [firstRequest, secondRequest] = listRequests(CREATE_COMMENT);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a comment that is edited after a failure gets a new clientId', async () => {
  await renderFailedComment();

  await sendComment('Recipe, please!');

  await screen.findByText('Stored comment');
  const [firstRequest, secondRequest] = listRequests(CREATE_COMMENT);
  expect(secondRequest.body.clientId).not.toBe(firstRequest.body.clientId);
});

test('clearing a failed comment removes its error', async () => {
  await renderFailedComment();

  fireEvent.changeText(screen.getByLabelText('Comment'), '');

  expect(screen.queryByText(/Threefold is busy/)).toBeNull();
});

test('a post without comments shows no error when they cannot be loaded', async () => {
  const post = buildPost('Soup', { commentCount: 0 });
  stubApi({
    'GET /entries/:id': post,
    'GET /entries/:id/comments': buildProblem(503, 'unavailable'),
  });

  await renderScreen('PostDetail', PostDetailScreen, { params: { entryId: post.id } });

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('leaving with an unsent comment asks first', async () => {
  await renderPost();
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Recipe');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an unsent comment returns after the app is killed', async () => {
  const post = buildPost('Soup');
  const { services, killApp } = await renderPost(post);
  await fireEventAsync.changeText(screen.getByLabelText('Comment'), 'Recipe');
  await killApp();

  await renderScreen('PostDetail', PostDetailScreen, { services, params: { entryId: post.id } });

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Recipe');
});

test('a discarded comment is not stored', async () => {
  const { store } = await renderPost();
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Recipe');

  await pressButton('Back');
  await pressButton('Discard');

  expect(store.getState().composerTexts).toEqual({});
});

test("only the comment of the post's author has the Author pill", async () => {
  const post = buildPost('Soup');

  await renderPost(post, [buildComment(), buildComment({ author: post.author, text: 'Thanks' })]);

  expect(screen.getAllByText('Author')).toHaveLength(1);
});

test("the post's author deletes another user's comment", async () => {
  const comment = buildComment();
  stubApi({ 'DELETE /comments/:id': null });
  await renderPost(buildEntry({ visibility: 'public' }), [comment]);

  await pressButton("Options for Sam Lee's comment");
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  expect(listRequests('DELETE /comments/:id')).toMatchObject([{ params: { id: comment.id } }]);
});

test("a reader can report another user's comment but not delete it", async () => {
  const comment = buildComment();
  const { onNavigate } = await renderPost(buildPost('Soup'), [comment]);

  await pressButton("Options for Sam Lee's comment");
  await screen.findByText('Report');
  expect(screen.queryByText('Delete comment')).toBeNull();
  await pressButton('Report');

  const expectedParams = { targetType: 'comment', targetId: comment.id, user: comment.author };
  expect(onNavigate).toHaveBeenCalledWith('Report', expectedParams);
});

test.each([
  ['Edit entry', 'EntryEditor'],
  ['Share as image', 'ShareEntry'],
])("%s in the menu of one's own post opens %s", async (label, expectedRouteName) => {
  const { onNavigate } = await renderPost(buildEntry({ date: '2026-01-10', visibility: 'public' }));

  await pressButton('Post options');
  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(expectedRouteName, { date: '2026-01-10' });
});

test('a private entry offers no like or comment', async () => {
  const entry = buildEntry({ visibility: 'private' });
  stubApi({ 'GET /entries/:id': entry });

  await renderScreen('PostDetail', PostDetailScreen, { params: { entryId: entry.id } });

  await screen.findByText('Private');
  expect(screen.queryByLabelText(/like|comment/i)).toBeNull();
});

test('an edit that has not uploaded yet replaces the post', async () => {
  const entry = buildEntry({ visibility: 'public' });
  const { store } = await renderPost(entry);
  const content = { items: ['Edited item'], visibility: entry.visibility, media: [] };

  await act(async () => {
    store.dispatch(draftSaved({ date: entry.date, idempotencyKey: 'key-1', content }));
  });

  expect(screen.getByText('Edited item')).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('an entry that became private keeps its comments', async () => {
  await renderPost(buildEntry({ visibility: 'private', commentCount: 1 }), [buildComment()]);

  expect(screen.getByText('Lovely')).toBeOnTheScreen();
});

test('a community post leads to its community', async () => {
  const { id: communityId, name: communityName } = stubCommunity('member');
  const post = buildPost('Soup', { visibility: 'community', communityId, communityName });
  const { onNavigate } = await renderPost(post);

  await pressButton(`Shared with ${communityName}`);

  expect(onNavigate).toHaveBeenCalledWith('CommunityHome', { communityId });
});

test('a post whose like is refused becomes not available', async () => {
  await renderPost();
  stubApi({ '(GET|PUT) /entries/.*': buildProblem(403, 'forbidden') });

  await pressButton('Like, 0 likes');

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});

test('a comment keeps its text when the post becomes not available', async () => {
  await renderPost();
  stubApi({ '(GET|POST) /entries/.*': buildProblem(404, 'not_found') });

  await sendComment('Recipe, please');

  await screen.findByText("This isn't available");
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Recipe, please');
});

test.each([
  ['coleader', 1],
  ['member', 0],
] as const)(
  "a %s's menu of a community post has %i removal actions",
  async (role, expectedCount) => {
    const communityId = stubCommunity(role).id;
    await renderPost(buildPost('Soup', { visibility: 'community', communityId }));

    await pressButton('Post options');

    await screen.findByText('Report');
    expect(screen.queryAllByText('Remove from community')).toHaveLength(expectedCount);
  },
);
