import { neutralizeControlTokens } from '../controlTokens';

test.each([
  '<|turn>',
  '<turn|>',
  '<|"|>',
  '<|tool_call>',
  '<channel|>',
  '<start_of_turn>',
  '<end_function_call>',
  '<escape>',
  '<eos>',
  '<|im_start|>',
  '</think>',
  '<tool_response>',
  '<|eot_id|>',
  '<｜end▁of▁sentence｜>',
  '[/INST]',
  '<<SYS>>',
  '<__media__>',
])('breaks %s and keeps its visible characters', token => {
  const text = neutralizeControlTokens(`a${token}b${token}`);

  expect(text).not.toContain(token);
  expect(text.replaceAll('\u200B', '')).toBe(`a${token}b${token}`);
});

test.each([
  '<div class="a"><s>old</s><mask id="m"></mask><audio></audio></div>',
  'if (a < b || c > d) return list[INDEX];',
  'parse <|> fail <| x |> y',
  'Map<string, Array<number | null>>',
])('leaves %s unchanged', text => {
  expect(neutralizeControlTokens(text)).toBe(text);
});

test('a second pass changes nothing', () => {
  const text = neutralizeControlTokens('<|im_end|><<turn|><<SYS>>');

  expect(neutralizeControlTokens(text)).toBe(text);
});
