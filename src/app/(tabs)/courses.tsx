export { MyCoursesScreen as default } from '@/components/my-courses/my-courses-screen';
