import type { Adjustment, Topic } from './intent.ts';
import { createKeywords, createKeywordTable } from './keywords.ts';

// Except for `IDIOMS`, these phrases are matched after each mention of clothes has been replaced by the word "item".

/** Figures of speech whose words would be taken literally, each with its plain equivalent. */
export const IDIOMS = createKeywordTable<string>([
  ['running (late|behind|out|errands), (long|short) run, up to date, out of date, work in progress', 'busy'],
  [
    'look (hot|cool|sexy|cute|amazing|stunning), (a|something) (hot|cool|cute) (outfit|look), something (hot|cool|cute|sexy)',
    'a good outfit',
  ],
  ['hot date', 'date'],
  ['too many layer', 'too warm'],
  ['(?<!another )pair of', ''],
  ['stripe, stripy', 'striped'],
  ['florals, flowery', 'floral'],
  ['brolly', 'umbrella'],
  ['look put together', 'look polished'],
  ['do i (really|actually|still|even)', 'do i'],
  ['(^|(?<=/ ))(ugh|hmm|um|uh|ok so|okay so|so|well)(?= [a-z]+ [a-z]+)', ''],
  ['nothing to wear, no (idea|clue) what to wear, not (know|sure|decide) what to wear', 'what to wear'],
  ['on top of, underneath', 'with'],
  ['getting hitched, tying the knot, tie the knot', 'wedding'],
  ['(a bit|a little|way too) much, (^|(?<=is ))too much(?= /|$), over the top', 'too dressy'],
  ['not going (out|outside)', 'staying home'],
  ['school run', 'errands'],
  ['no work, off work, not working', 'day off'],
  [
    '(am|is|are) not (going|headed|heading) to (a|an|the) [^/]+, (it|this) is not (a|an) [^/ ]+( interview)?',
    '',
  ],
]);

export const TOPICS = createKeywordTable<Topic>([
  ['cost per wear, cpw, how much * (spend|spent|cost|worth|pay|paid), expensive, cheapest', 'cost'],
  ['try * on, look like on me, virtual', 'tryOn'],
  [
    'pack, packing, suitcase, (whole|entire|rest of the) week, plan * week, outfits for (the|this) week',
    'packing',
  ],
  [
    'how * (wash|clean|iron|fold|remove|shrink), stain (out|removal), dry clean, what size, my size, body (type|shape), hair, makeup, wear (to|in) (bed|sleep), pajamas',
    'care',
  ],
  [
    '(is|are) * (in style|in fashion|trendy|fashionable), (fashion|latest|current) trend(?! in my)',
    'fashion',
  ],
  [
    '(delete|rename|archive|upload|edit) * (item|photo|outfit|closet|account), how * add * (item|clothes|photo)',
    'editing',
  ],
  [
    'should my (dog|cat|kid|son|daughter|baby|husband|wife|boyfriend|girlfriend|friend|partner) wear',
    'someoneElse',
  ],
]);

export const WEAR_LOOKUP = createKeywords(`
  (what|which) * (did|was) i (last )?(wear|wearing|have on), what i (wore|was wearing|had on), what (have i|i have) (worn|been wearing),
  (what|which) * i wore, what was my * (outfit|look), yesterday (outfit|look), same * as (yesterday|last), (outfit|look) from (yesterday|last)`);

/** The values count days from the day of the previous question. */
export const ADJACENT_DAYS = createKeywordTable([
  ['(day|night) before( that)?$, previous day', -1],
  ['day after( that)?$, (next|following) day', 1],
]);

export const LAST_WORN = createKeywords(`
  when * (did|was|were|have) * (wear|worn|wore|on|use|used|in|last), last (time|worn|wore|wear|used), (worn|wore|wear) * last$,
  when i * (wore|had|used|last), how long * (since|ago|been), how (often|many times|much) * (wear|worn|wore|use|used) * (item|it|them|that|those),
  how (often|many times|much) * item * (worn|used), (have|did) i * (worn|wear|used) * (item|it|them), wear count, how many wears`);

export const NEGLECTED = createKeywords(`
  neglect, neglected, neglecting, forgot, forgotten, forgetting, unworn, unused, underused, unloved, overlooked, overlooking,
  ignore, ignored, ignoring, dust, (never|rarely|barely|hardly|seldom) * (wear|worn|wore|use|used|reach|touch),
  (what|which|anything|something|stuff|things|clothes|piece|item) * not * (worn|used|wearing|using|touched),
  (what|which|stuff|things|clothes) * (do|did) (i not|not i|not) (wear|use), least (worn|used|love|use|wear|attention), no love, daylight, light of day, (wear|worn|use) * least,
  declutter, decluttering, donate, let go, part with, toss, get rid, give away, throw (out|away), sell, clear out, clean out, purge,
  back of * (closet|wardrobe), sitting, wear more (often|of), wear more$, more love`);

export const MOST_WORN = createKeywords(`
  most (worn|used), (wear|worn|wore|use|used|reach|wearing) * (most|all the time|too much|too often|a lot|constantly),
  (what|which) * favorite, my favorites$, my go to, always (wear|wearing), overwear, overwearing`);

export const SHOPPING = createKeywords(`
  buy, buying, purchase, shop, shopping (list|idea|tip|advice|for|suggestion), ^shopping, invest, investing, missing, (short|low) on, worth it, gap, hole, lack, lacking,
  wishlist, wish list, add to my (closet|wardrobe|collection), (closet|wardrobe) need, (should|to) (i get|get) * (next|new|item),
  what (should|could) i get$, worth getting, need (more|new|any more|another) item, need (a|some|any) new item, do i need$,
  what else do i need, have enough, round out, complete my (closet|wardrobe), spend * on, to spend, budget, gift card, (unlock|most new) * outfit, need another pair, staple, essential, splurge, sale`);

/** Overrides `SHOPPING`: the user wants an outfit for the shops. */
export const GOING_SHOPPING = createKeywords('wear * (shop|shopping), (outfit|look) for shopping');

export const TRENDS = createKeywords(`
  trend, trending in my, pattern, my style, style (am|do) i, analyze, analyse, analysis, summary, summarize, overview, breakdown, stats, statistic,
  insight, habit, aesthetic, palette, describe, (about|of|in|rate|review|is) my (closet|wardrobe|clothes)$, (closet|wardrobe) (say|look),
  (what|which) color * (have|own|wear|dominate|most|closet|wardrobe|mostly), (most common|main|dominant|favorite) color,
  too (much|many) of, kind of clothes, dresser, my taste, signature, uniform`);

export const INVENTORY = createKeywords(`
  how many, do i (have|own) * item, have i got * item, (what|which) item * (have|own)$, (show|list) * (my|all) item,
  (show|list|what are|which are) * my * (clothes|piece|things|stuff|item)$, how big is my, count my, too (much|many) item, (is|are) there * item`);

export const WEATHER_QUESTION = createKeywords(`
  (what|how) is * (weather|forecast|temperature|temp), ^(weather|forecast|temperature), (weather|forecast) (like|say), umbrella,
  expect * (rain|snow|sun), chance of, any rain, (will|is) it * (rain|raining|snow|snowing|cold|colder|hot|hotter|warm|warmer|cooler|chilly|sunny|windy|wet|nice|freezing),
  how (cold|hot|warm|chilly), like (out|outside)`);

export const EXPLANATION = createKeywords(
  '^why(?! not), how come, explain, what is the (reason|thinking), what made you',
);

/** Asks whether the current outfit suits the weather. */
export const WARMTH_CHECK = createKeywords(`
  (^|/ )(is|will|would) (that|this) * (warm enough|too (warm|hot|cold|light|thin)),
  (^|/ )(will|would|am) i * (warm enough|cold|freeze|hot|overheat)(?= in (it|that|this)| /|$)`);

export const COMPATIBILITY = createKeywords(`
  (^|/ )(do|would|will|can|could|is|are) * item * (with|match|and) * item, item * together, ^(the |my )?item (and|with) (the |my )?item(?= /|$), clash`);

export const SUITABILITY = createKeywords(`
  (^|/ )(can|could|should|may) i * (wear|bring|take|get away with) * item, (do|will) i need * item, too (cold|hot|warm) (for|to wear) * item,
  (warm|cold|hot) enough (for|to wear) * item, (^|/ )(is|are|would|will) * item * (ok|okay|fine|appropriate|alright|enough|work|good|too|for|at|to|today|tomorrow|tonight), item weather, item (kind of )?day,
  (good|right|ok|okay) (day|weather|idea|time) (for|to wear) * item`);

export const PAIRING = createKeywords(`
  (go|goes|going|work|look|pair|wear|worn) * (with|over|under), match, matching, pair, pairing, style, styling, complement, combine, coordinate,
  accessorize, ^(what|which) item * (for|to|with) * item, item (outfit|look|idea), (outfit|look|something|idea|suggestion|option) * (around|with|using|featuring|for) * item, how * wear`);

export const OUTFIT = createKeywords(`
  wear, wearing, outfit, ootd, dress, dressed, put on, throw on, a look, (today|new|good|cute) look, look (for|good|nice|great),
  fit (for|check), clothes, attire, style me, suggest, suggestion, recommend, recommendation, idea, inspire, inspiration, inspo, surprise me,
  (pick|choose|find|put) * (something|for me|together), get ready, getup, ensemble`);

/** A request that starts over instead of refining the last outfit. */
export const NEW_REQUEST = createKeywords(`
  what * (wear|put on), how * dress, (need|want|give me|suggest|pick|plan|build|make|find) * (outfit|look), outfit (for|idea), dress me, style me,
  start (over|again), i have (a|an), i am (going|meeting|heading), going to (a|an|the)`);

export const CONTINUATION = createKeywords(
  '(what|how) about, what if, ^(and|but|now|actually|same), instead, make it',
);

export const REPLACEMENT = createKeywords(
  'instead, swap, switch, replace, rather, (it|that|this|same) (but )?with, ^(but )?with, (what|how) about',
);

export const COLOR_QUESTION = createKeywords('(what|which) * (go|match|pair|work|complement) * item$');

export const ALTERNATIVE = createKeywords(`
  another, else, different, again, other (option|idea|suggestion|one|look|outfit), any other, more (option|idea), one more, next$, next one,
  alternative, shuffle, redo, not (that|this|it|really|for me|quite|my thing|my style|a fan|convinced|sure about), not (like|love|feeling|into|want) (it|that|this),
  hate (it|that|this), ^(no|nope|nah|meh|ugh|ew|pass|skip), ugly, not sure$, ^i do not know$, mix it up, (switch|change) it, new one, do better`);

export const EVERYTHING_ELSE = createKeywords(
  '(everything|all) else, the rest, keep * item * (another|something else)',
);

export const EARLIER_OUTFIT = createKeywordTable<'first' | 'previous'>([
  ['(first|original) (one|outfit|look|suggestion|idea|option)', 'first'],
  [
    'go back, undo, (previous|earlier) (one|outfit|look|suggestion|idea|option), one before, last one (was )?better',
    'previous',
  ],
]);

/** Asks to fill one part of an outfit, as in "which shoes?" and "what bag goes with that?". */
export const OPEN_CHOICE = createKeywords('(^|/ |and )(what|which) item');

export const SEVERAL_OUTFITS = createKeywords(
  '([2-9]|two|three|four|five|few|couple|several) (of |different )?(outfit|look|option|idea)',
);

export const CHOICE = createKeywords('item (or|vs|versus) (the |my |a )?item, between * item and * item');

/** Announces plans, whether or not `EVENTS` knows them. */
export const PLANS = createKeywords(`
  (wear|outfit|something|dress|look|recommend|suggest|idea|anything) (to|for|on|at) (a|an|my|our|the) (?!item|day|weekend|weather|morning|afternoon|evening|rest|week)[a-z]+,
  (going|heading|headed|off|invited) to (a|an|the|my), i am (attending|visiting|hosting), ^taking (the|my), (i am|we are) going (?!to)[a-z]+ing, ^i have (got )?(a|an) (?!item|question)[a-z]+`);

export const ADJUSTMENTS = createKeywordTable<Adjustment>([
  [
    `warmer, brr, shiver, shivering, cozier, cosier, cozy, cosy, thicker, heavier, toasty, more layer, (add|extra) * layer, bundle up, layer up, not warm enough,
     too (cold|chilly|thin|light|summery), (i am|i will|i would|i get|i run|i feel) (be |always |so |still |going to |going to be )?(cold|freeze|freezing|chilly),
     (something|anything|stay|keep|keep me|dress) (warm|warmly), warm (outfit|clothes|look), more warm`,
    'warmer',
  ],
  [
    `cooler, lighter, breezier, breezy, thinner, airy, breathable, (fewer|less) layer, too (hot|warm|heavy|thick|wintry), less warm,
     not (so|as) (warm|heavy), (i am|i will|i would|i get|i run) (be |always |so |going to |going to be )?(hot|melt|boil|roast), sweat, sweating, sweaty, overheat, overheating,
     (something|anything) light, (stay|keep|keep me) cool`,
    'cooler',
  ],
  [
    `more (casual|relaxed|comfortable|comfy|laid back|chill), (less|too|not so|not as|not too|nothing too|nothing) (formal|dressy|fancy|smart|stuffy|serious|stiff),
     dress * down, comfier, comfy, comfortable, relaxed, laid back, low key, overdressed, simpler, loose, looser, baggy, bloated`,
    'moreCasual',
  ],
  [
    `dressier, fancier, smarter, classier, sharper, nicer, more (formal|dressy|professional|elegant|polished|put together),
     (less|too|not so|not as|not too|nothing too) (casual|sloppy|sporty|relaxed), dress * up, underdressed, elegant, fancy, classy, chic, dressy, polished,
     (something|look) (smart|sharp|nice), impress`,
    'dressier',
  ],
  [
    '(less|too|not so|nothing too) (color|colorful|bright|loud|bold|flashy), tone * down, neutral, muted, subtle, understated, darker, (something|all) dark',
    'moreNeutral',
  ],
  [
    'colorful, brighter, bright, bolder, bold, (more|some|of|add) color, (too|less|so|bit) (dark|plain|dull|boring|drab), boring, basic, bland, vibrant, cheerful, more fun',
    'moreColorful',
  ],
]);

export const PRONOUN = createKeywords(
  '(with|wear|wore|worn|style|match|pair) (it|them|that|those|this|these)(?! (week|weekend|month|year|morning|evening|day))',
);

export const SMALL_TALK = createKeywordTable<'help' | 'thanks' | 'greeting'>([
  [
    'help, what (can|do) you do, who are you, who made you, what are you, how do (you|this) work, what can i ask, are you (a|an|real|human)',
    'help',
  ],
  [
    `thank, thx, ty, cheers, perfect, (love|like) (it|that|this), great, awesome, brilliant, lovely, amazing, (sound|look) good, bye, goodbye,
     that work, will do, ^(ok|okay|cool|nice|yes|yep|yeah|good|sure)$`,
    'thanks',
  ],
  [
    '^(hi|hii|hello|hey|heyy|hiya|howdy|yo|sup), good (morning|afternoon|evening), ^morning$, how are you, what is up',
    'greeting',
  ],
]);

/** Of these cues before a mention of clothes, the last one decides whether the user wants them. */
export const EXCLUSION_CUES = createKeywordTable<boolean>([
  [
    `no, not, never, nothing, none, without, except, besides, skip, avoid, ditch, drop, lose, remove, hate, dislike, (sick|tired|bored) of, bored with,
     (anything|everything) but, instead of, rather than, other than, apart from, leave out, take (off|out), swap, switch, change, replace,
     different, another, other, less, (not|nothing) with, not (like|want|feeling) * with, already wore, just wore, i wore, too much`,
    true,
  ],
  [
    `with, but, maybe, what, how, which, add, prefer, rather wear, try, just, keep, know, worn, sure what, why not, for, give me, /,
     if, so, (another|different|other) (outfit|look|way|idea|one|option)`,
    false,
  ],
]);

/** Follows a mention of clothes that cannot be worn, as in "the jeans are in the wash". */
export const UNAVAILABLE = createKeywords(`
  ^(is|are) * (dirty|soaked|muddy|wash|laundry|cleaners|wet|ripped|torn|stained|broken|uncomfortable|itchy|ugly|wrong|out$),
  ^(is|are) (too|not|a bit), ^(do|will) not, ^(hurt|pinch|itch)`);
