import {createReaderBuffer, parseReaderInput} from './readerInput';

/** A TextInput that feeds a reader buffer, on a manual clock. */
function createInput({isClearDropped = false} = {}) {
  let time = 0;
  let text = '';
  const buffer = createReaderBuffer();
  return {
    typeText(characters, intervalMs = 10) {
      for (const character of characters) {
        time += intervalMs;
        text += character;
        buffer.updateText(text, time);
      }
    },
    pressEnter() {
      const read = buffer.submitText(text, time);
      text = isClearDropped ? text : '';
      return read;
    },
    advanceTime: durationMs => (time += durationMs),
  };
}

function readCards(input, ...cards) {
  return cards.map(card => {
    input.typeText(card);
    return input.pressEnter().rawText;
  });
}

describe('parseReaderInput', () => {
  const parseCard = rawText => parseReaderInput({rawText, method: 'hid'});

  test.each(['004217', '*004217\r\n', ';004217?', '\x02004217\x03'])(
    'reads %j as 004217',
    rawText => {
      expect(parseCard(rawText)).toEqual({outcome: 'badge', badgeId: '004217'});
    },
  );

  test.each(['', '12', ';12?', '1'.repeat(33)])('ignores %j', rawText => {
    expect(parseCard(rawText).outcome).toBe('ignored');
  });

  test('applies the length limit after dropping the framing', () => {
    expect(parseCard(`;${'1'.repeat(32)}?`).outcome).toBe('badge');
  });

  test('reports digits typed on a French layout as unreadable', () => {
    expect(parseCard('à&é"').outcome).toBe('unreadable');
  });

  test('accepts a short badge ID that was typed slowly', () => {
    expect(parseReaderInput({rawText: '7', method: 'badge'}).badgeId).toBe('7');
  });
});

describe('createReaderBuffer', () => {
  test.each([
    [10, 'hid'],
    [250, 'badge'],
  ])('classifies %d ms a key as %s', (intervalMs, expectedMethod) => {
    const input = createInput();

    input.typeText('004217', intervalMs);

    expect(input.pressEnter().method).toBe(expectedMethod);
  });

  test.each([false, true])(
    'separates consecutive reads (clear dropped: %s)',
    isClearDropped => {
      const cards = ['1001', '1002', '1002', '10021'];

      expect(readCards(createInput({isClearDropped}), ...cards)).toEqual(cards);
    },
  );

  test.each([false, true])(
    'yields an empty read for the LF of CR LF (clear dropped: %s)',
    isClearDropped => {
      const cards = ['1001', '', '1002'];

      expect(readCards(createInput({isClearDropped}), ...cards)).toEqual(cards);
    },
  );

  test('discards a partial read that a late Enter ends', () => {
    const input = createInput();
    input.typeText('100');
    input.advanceTime(60_000);

    expect(input.pressEnter().rawText).toBe('');
  });

  test('discards a stray key from before the read', () => {
    const input = createInput();
    input.typeText('9');
    input.advanceTime(60_000);

    expect(readCards(input, '1001')).toEqual(['1001']);
  });
});
