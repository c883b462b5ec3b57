import {
  getLastUserText,
  type ReplyScript,
  type ScriptedReply,
} from './replyScript';

const MATHS_REPLY: ScriptedReply = {
  reasoning:
    'The two numbers can be split into parts that are easy to multiply. 17 × 20 is 340 and 17 × 4 is 68, so the product is 408. As a check, 408 ÷ 24 gives 17.',
  text: String.raw`Take $17 \times 24$ as an example. Split one factor, then add the parts:

$$17 \times 24 = 17 \times 20 + 17 \times 4 = 408$$

The product is **408**. This works for any numbers, because $a(b + c) = ab + ac$.`,
};

const CODE_REPLY: ScriptedReply = {
  reasoning:
    'A short, complete function is the most useful answer. Case and punctuation should not matter, so I will normalize the text before comparing it with its reverse.',
  text: [
    'This function tells whether a text reads the same in both directions:',
    '',
    '```python',
    'def is_palindrome(text: str) -> bool:',
    '    # Ignore case, spaces and punctuation.',
    '    letters = [c.lower() for c in text if c.isalnum()]',
    '    return letters == letters[::-1]',
    '',
    'print(is_palindrome("Never odd or even"))  # True',
    '```',
    '',
    '`isalnum()` keeps letters and digits, and `[::-1]` reverses the list.',
  ].join('\n'),
};

const TABLE_REPLY: ScriptedReply = {
  reasoning:
    'A comparison reads best as a table. I will keep to the points that decide the choice, and end with a recommendation.',
  text: `## Three herbs for a windowsill

| Herb | Light | Water | First harvest |
| --- | --- | --- | --- |
| Basil | Full sun | Every 2 days | 4 weeks |
| Mint | Part shade | Every 3 days | 6 weeks |
| Thyme | Full sun | Weekly | 10 weeks |

Start with **mint** if the window faces north. It forgives almost anything.`,
};

const PLAN_REPLY: ScriptedReply = {
  reasoning:
    'They want something that they can act on. A few ordered steps will do, with the one that matters most first.',
  text: `Here is a plan for a calm Saturday:

1. **Morning.** Walk to a market and buy whatever is in season.
2. **Midday.** Cook one new dish, and invite a friend to try it.
3. **Afternoon.** Read outside for an hour, with your phone in a drawer.

> Leave one hour unplanned. It often turns out to be the best one.`,
};

const POEM_REPLY: ScriptedReply = {
  reasoning:
    'A haiku has lines of five, seven and five syllables, and one concrete image.',
  text: 'Under the bell jar  \na seedling leans toward the light;  \nrain taps on the glass.',
};

const SKY_REPLY: ScriptedReply = {
  reasoning:
    'This is Rayleigh scattering. I should explain it without the formula, and cover sunsets too, since that is the usual next question.',
  text: `The sky is blue because air **scatters** sunlight, and it scatters short waves the most.

- Sunlight holds every colour.
- Blue light has short waves, so it bounces around the whole sky.
- At sunset the light crosses far more air, and mostly *red and orange* are left.`,
};

const GREETING_REPLY: ScriptedReply = {
  reasoning: 'A greeting. I will answer briefly and say what I can help with.',
  text: 'Hello! I can explain an idea, draft a message, write some code or work through a sum. What would you like to start with?',
};

const REPLIES_BY_TOPIC: [RegExp, ScriptedReply][] = [
  [
    /\d\s*[-+*/×x^]\s*\d|\b(maths?|solve|calculate|equation|times|how many)\b/i,
    MATHS_REPLY,
  ],
  [/\b(code|function|python|script|program|regex)\b/i, CODE_REPLY],
  [/\b(compare|table|versus|vs|herbs?)\b/i, TABLE_REPLY],
  [/\b(plan|ideas?|steps|weekend|trip)\b/i, PLAN_REPLY],
  [/\b(poem|haiku|story)\b/i, POEM_REPLY],
  [/\b(why|explain|sky)\b/i, SKY_REPLY],
  [/^(hi|hello|hey)\b/i, GREETING_REPLY],
];

/** Answers every request: by topic, or else by the length of the text, so that equal prompts get equal replies. */
export const CHAT_REPLIES: ReplyScript[] = [
  ({ prompt }) => {
    const text = getLastUserText(prompt);
    const fallbackReplies = [SKY_REPLY, PLAN_REPLY, TABLE_REPLY];
    return (
      REPLIES_BY_TOPIC.find(([pattern]) => pattern.test(text))?.[1] ??
      fallbackReplies[text.length % fallbackReplies.length]
    );
  },
];
