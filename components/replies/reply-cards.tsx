import type { ReactNode } from "react";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useAction } from "@/hooks/use-action";
import { editReply, saveVentKeepingDraft } from "@/src/actions/vents";
import { getReplyText, type Reply } from "@/src/domain/vent";
import { MOTION } from "@/theme/motion";
import { MessageCard } from "./message-card";

export function ReplyCards({ replies }: { replies: Reply[] }): ReactNode {
	const edit = useAction(editReply, { allowsOverlap: true });
	const save = useAction(saveVentKeepingDraft);

	return replies.map((reply, index) => (
		<Animated.View
			key={reply.id}
			entering={FadeInDown.duration(MOTION.standard.duration).delay(index * MOTION.cardStaggerMs)}
		>
			<MessageCard
				tier={reply.tier}
				storedText={getReplyText(reply)}
				onEdit={(text) => edit.run({ replyId: reply.id, text })}
				onUse={() => save.run(reply.ventId)}
			/>
		</Animated.View>
	));
}
