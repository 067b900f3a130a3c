import { buildEvent } from '../../../dev/testing/calendar-rows'
import { buildTask } from '../../../dev/testing/rows'
import { groupByDay, listEventDays } from './agenda'
import { formatTimesOnDay } from './format'

const MARCH = { firstDay: '2027-03-01' }
const buildTimes = (start, end) => ({
  startsAt: new Date(start).toISOString(),
  endsAt: new Date(end).toISOString(),
})
const tradeFair = buildTimes('2027-03-27T09:00', '2027-03-29T17:00')

it('lists a multi-day event on each of its days', () => {
  expect(listEventDays(tradeFair, MARCH)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29'])
})

it('does not list an event on the day at whose midnight it ends', () => {
  expect(listEventDays(buildTimes('2027-03-05T22:00', '2027-03-06T00:00'), MARCH)).toEqual([
    '2027-03-05',
  ])
})

it('bounds the days of an event that lasts for centuries', () => {
  expect(listEventDays(buildTimes('1950-01-01T00:00', '2900-01-01T00:00'), MARCH)).toHaveLength(366)
})

it('gives the times that apply to each day of a multi-day event', () => {
  expect(listEventDays(tradeFair, MARCH).map((day) => formatTimesOnDay(tradeFair, day))).toEqual([
    ['09:00', 'onward'],
    ['All day'],
    ['Until', '17:00'],
  ])
})

it('puts due tasks after the events of their day, within the range', () => {
  const event = buildEvent(tradeFair)
  const tasks = ['2027-03-27', '2027-03-28', null].map((dueDate) => buildTask({ dueDate }))
  const day = '2027-03-28'
  expect(groupByDay([event], tasks, { firstDay: day, lastDay: day })).toEqual([
    [
      day,
      [
        { day, event },
        { day, task: tasks[1] },
      ],
    ],
  ])
})
