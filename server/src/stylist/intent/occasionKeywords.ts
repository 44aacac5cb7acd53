import type { DressCode } from '../engine/scoring.ts';
import { createKeywordTable } from './keywords.ts';

export type Event = DressCode & {
  /** Completes the phrase "For …". */
  label: string;
  /** The user stays at home, so the outfit needs no protection from the weather. */
  isAtHome?: boolean;
};

export const EVENTS = createKeywordTable<Event>([
  [
    'funeral, memorial, a wake',
    { label: 'a funeral', occasion: 'formal', formality: 3.4, preferredColors: ['black', 'navy', 'gray'] },
  ],
  [
    'wedding, getting married, bridesmaid',
    { label: 'a wedding', occasion: 'formal', formality: 3.7, avoidedColors: ['white', 'cream'] },
  ],
  [
    'interview, interviewing, recruiter, job fair',
    { label: 'an interview', occasion: 'work', formality: 3.5 },
  ],
  [
    'presentation, presenting, pitch, conference, keynote, speech, client, board meeting, big meeting, investor',
    { label: 'an important day at work', occasion: 'work', formality: 3.3 },
  ],
  [
    `gala, black tie, white tie, opera, ballet, ceremony, graduation, prom, banquet, christening, baptism, court,
     formal, cocktail, reception, award, fundraiser, mitzvah`,
    { label: 'a formal event', occasion: 'formal', formality: 3.7 },
  ],
  [
    `gym, workout, work out, working out, exercise, exercising, training, yoga, pilates, (a|to|my|morning) run, running,
     jog, jogging, tennis, cycling, bike ride, spin class, crossfit, sport, sporty, athletic, soccer, basketball,
     climbing, lifting, fitness`,
    { label: 'a workout', occasion: 'sport', formality: 0.2 },
  ],
  ['hike, hiking, camping, trail, trek', { label: 'a day outdoors', occasion: 'sport', formality: 0.6 }],
  [
    '(work|working|studying) (from|at) home, wfh, home office, working remotely, remote work',
    { label: 'working from home', occasion: 'casual', formality: 1, isAtHome: true },
  ],
  [
    'date, romantic, anniversary, valentine, crush, dinner with my (boyfriend|girlfriend|wife|husband|partner)',
    { label: 'a date', occasion: 'date', formality: 2.7 },
  ],
  ['smart casual', { label: 'smart casual', occasion: 'outing', formality: 2.5 }],
  [
    'party, club, clubbing, night out, going out, dancing, celebration, birthday, (baby|bridal) shower',
    { label: 'a party', occasion: 'outing', formality: 2.6 },
  ],
  [
    `(for|to|at|of|from|and|about) work, ^work, work (outfit|look|clothes|wear|day|event|appropriate|tomorrow|today), workwear,
     workday, office, meeting$, (a|team) meeting, zoom, video call, meetings (all|today), business, professional, job, boss, teaching, networking`,
    { label: 'work', occasion: 'work', formality: 2.9 },
  ],
  ['church, temple, mosque, synagogue', { label: 'a service', occasion: 'formal', formality: 3 }],
  ['dinner, restaurant', { label: 'dinner', occasion: 'outing', formality: 2.6 }],
  ['theater, theatre, musical', { label: 'the theater', occasion: 'outing', formality: 2.8 }],
  ['drinks, bar, pub, happy hour', { label: 'drinks', occasion: 'outing', formality: 2.2 }],
  ['brunch', { label: 'brunch', occasion: 'outing', formality: 2 }],
  ['concert, gig, festival', { label: 'a concert', occasion: 'outing', formality: 1.5 }],
  [
    'parents, in laws, family, thanksgiving, christmas, grandma, grandparents',
    { label: 'time with family', occasion: 'outing', formality: 2.3 },
  ],
  [
    'lunch, coffee, museum, gallery, movie, cinema, sightseeing, outing, day out, friend, zoo, going shopping',
    { label: 'a day out', occasion: 'outing', formality: 1.9 },
  ],
  ['beach, pool', { label: 'the beach', occasion: 'casual', formality: 0.8 }],
  [
    'flight, flying, plane, airport, travel, traveling, travelling, road trip, train ride',
    { label: 'traveling', occasion: 'casual', formality: 1.1 },
  ],
  [
    'school, class, college, university, uni, lecture, campus',
    { label: 'class', occasion: 'casual', formality: 1.5 },
  ],
  [
    `(?<!(left|forgot) [^/]*)at home, (stay|staying|stuck) (home|inside|indoors|in(?= /|$| to| all)), home (all day|sick),
     sick day, around the house, couch, sofa, lounging, night in$, not (leaving the house|going anywhere)`,
    { label: 'a day at home', occasion: 'casual', formality: 0.6, isAtHome: true },
  ],
  [
    `casual, errand, grocery, groceries, market, supermarket, park, playground, gardening, moving house, picnic, barbecue, bbq, walk, walking, lazy, day off,
     everyday, chilling, hanging out, game, dentist, doctor, appointment, (pick|picking|drop|dropping) (up|off) * kid, chores`,
    { label: 'an easy day', occasion: 'casual', formality: 1.1 },
  ],
]);
