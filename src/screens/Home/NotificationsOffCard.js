export default function NotificationsOffCard() {
  return null;
}
